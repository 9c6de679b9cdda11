export * from "./groupItems";
export * from "./mapInBatches";
export * from "./memoizeResults";
