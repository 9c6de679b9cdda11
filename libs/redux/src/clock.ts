import type { IsoTimestamp } from "@gigtally/core";

export const getCurrentTimestamp = (): IsoTimestamp => new Date().toISOString();
