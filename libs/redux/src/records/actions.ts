import type { LedgerRecords } from "@gigtally/core";
import { createAction } from "@reduxjs/toolkit";
import type { AppThunk } from "../types";

/** The one action that changes records, for an edit on this device and for a merged remote change alike. */
export const recordsUpserted = createAction<Partial<LedgerRecords>>("records/upserted");

/** Resolves once every dispatched change is stored, and rejects if the write fails. */
export const waitForStorage =
    (): AppThunk<Promise<void>> =>
    (_dispatch, _getState, { flushStorage }) =>
        flushStorage();
