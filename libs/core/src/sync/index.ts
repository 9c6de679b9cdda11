export * from "./credentialsSchema";
export * from "./mergeRecords";
export * from "./recordsSchema";
export * from "./syncError";
