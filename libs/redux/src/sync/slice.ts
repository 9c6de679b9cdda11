import type { SyncPauseReason, SyncStoreStatus } from "@gigtally/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SyncState extends SyncStoreStatus {
    isSyncing: boolean;
    /** Null unless the last sync failed. */
    pauseReason: SyncPauseReason | null;
}

const initialState: SyncState = { account: null, skippedFileCount: 0, isSyncing: false, pauseReason: null };

export const syncSlice = createSlice({
    name: "sync",
    initialState,
    reducers: {
        syncStarted: (state) => {
            state.isSyncing = true;
        },
        syncEnded: (state, { payload }: PayloadAction<SyncPauseReason | null>) => {
            state.isSyncing = false;
            state.pauseReason = payload;
        },
        storeStatusRead: (state, { payload }: PayloadAction<SyncStoreStatus>) => {
            Object.assign(state, payload);
        },
    },
    selectors: { selectSyncState: (state): SyncState => state },
});

export const { syncStarted, syncEnded, storeStatusRead } = syncSlice.actions;
export const { selectSyncState } = syncSlice.selectors;
