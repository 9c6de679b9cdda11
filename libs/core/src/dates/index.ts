export * from "./calendar";
export * from "./formatDate";
export * from "./types";
