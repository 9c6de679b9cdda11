import type { LedgerRecords } from "@gigtally/core";
import type { RootState } from "../types";

export const selectLedgerRecords = (
    state: Pick<RootState, "entries" | "chips" | "attachments" | "rates">
): LedgerRecords => ({
    entries: Object.values(state.entries.entities),
    chips: Object.values(state.chips.entities),
    attachments: Object.values(state.attachments.entities),
    fixedSnapshots: Object.values(state.rates.fixedSnapshots),
});
