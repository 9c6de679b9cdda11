export * from "./reconcile";
export * from "./reminders";
