export * from "./compareByCreation";
export * from "./editRecord";
export * from "./ledgerRecords";
