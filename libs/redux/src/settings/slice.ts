import { createDefaultSettings, type Settings } from "@gigtally/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const settingsSlice = createSlice({
    name: "settings",
    initialState: createDefaultSettings({ languageTags: [], currencyCode: null }),
    reducers: {
        settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
            Object.assign(state, payload);
        },
    },
});

export const { settingsChanged } = settingsSlice.actions;
