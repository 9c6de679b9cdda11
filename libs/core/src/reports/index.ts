export * from "./breakdown";
export * from "./forecast";
export * from "./monthlyNet";
export * from "./periods";
