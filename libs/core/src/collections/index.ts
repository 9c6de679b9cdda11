export * from "./groupItems";
