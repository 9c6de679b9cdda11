import type { IsoTimestamp, RateSnapshot, StoredRates } from "@gigtally/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { recordsUpserted } from "../records/actions";

export interface RatesState extends StoredRates {
    /** The start of the refresh interval: the last successful automatic refresh. */
    lastAutomaticRefreshAt: IsoTimestamp | null;
}

const initialState: RatesState = { latestSnapshot: null, fixedSnapshots: {}, lastAutomaticRefreshAt: null };

export const ratesSlice = createSlice({
    name: "rates",
    initialState,
    reducers: {
        latestSnapshotFetched: (state, { payload }: PayloadAction<RateSnapshot>) => {
            state.latestSnapshot = payload;
        },
        refreshIntervalStarted: (state, { payload }: PayloadAction<IsoTimestamp>) => {
            state.lastAutomaticRefreshAt = payload;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(recordsUpserted, (state, { payload }) => {
            for (const snapshot of payload.fixedSnapshots ?? []) {
                state.fixedSnapshots[snapshot.date] = snapshot;
            }
        });
    },
});

export const { latestSnapshotFetched, refreshIntervalStarted } = ratesSlice.actions;
