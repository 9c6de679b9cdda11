import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const remindersSlice = createSlice({
    name: "reminders",
    initialState: { hasPermission: false },
    reducers: {
        permissionChecked: (state, { payload }: PayloadAction<boolean>) => {
            state.hasPermission = payload;
        },
    },
    selectors: { selectHasNotificationPermission: (state): boolean => state.hasPermission },
});

export const { permissionChecked } = remindersSlice.actions;
export const { selectHasNotificationPermission } = remindersSlice.selectors;
