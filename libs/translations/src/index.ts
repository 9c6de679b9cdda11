export * from "./currencyNames";
export * from "./i18n";
