export * from "./currencies";
export * from "./decimal";
export * from "./formatMoney";
export * from "./parseAmountInput";
export * from "./roundAmount";
export * from "./schemas";
