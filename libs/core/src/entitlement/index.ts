export * from "./entitlement";
