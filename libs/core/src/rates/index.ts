export * from "./convertAmount";
export * from "./convertEntry";
export * from "./fixedRate";
export * from "./provisionalRate";
export * from "./rateQuote";
export * from "./refreshInterval";
export * from "./totals";
export * from "./types";
