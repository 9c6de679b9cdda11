import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const persistenceSlice = createSlice({
    name: "persistence",
    initialState: { hasWriteFailed: false },
    reducers: {
        writeEnded: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
            state.hasWriteFailed = payload.hasFailed;
        },
    },
    selectors: { selectHasWriteFailed: (state): boolean => state.hasWriteFailed },
});

export const { writeEnded } = persistenceSlice.actions;
export const { selectHasWriteFailed } = persistenceSlice.selectors;
