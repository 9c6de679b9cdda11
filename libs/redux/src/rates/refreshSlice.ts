import type { IsoTimestamp } from "@gigtally/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { latestSnapshotFetched } from "./slice";

export interface RateRefreshState {
    isRefreshing: boolean;
    /** Null unless the last refresh failed. */
    failedAt: IsoTimestamp | null;
}

const initialState: RateRefreshState = { isRefreshing: false, failedAt: null };

export const rateRefreshSlice = createSlice({
    name: "rateRefresh",
    initialState,
    reducers: {
        refreshStarted: (state) => {
            state.isRefreshing = true;
        },
        refreshFailed: (_state, { payload }: PayloadAction<IsoTimestamp>) => ({
            isRefreshing: false,
            failedAt: payload,
        }),
    },
    extraReducers: (builder) => {
        builder.addCase(latestSnapshotFetched, () => initialState);
    },
});

export const { refreshStarted, refreshFailed } = rateRefreshSlice.actions;
