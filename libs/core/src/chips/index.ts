export * from "./chipLabel";
export * from "./chipOrder";
export * from "./editChip";
export * from "./starterChips";
export * from "./types";
