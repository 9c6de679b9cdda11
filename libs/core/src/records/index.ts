export * from "./editRecord";
export * from "./ledgerRecords";
