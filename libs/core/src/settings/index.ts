export * from "./locale";
export * from "./settings";
