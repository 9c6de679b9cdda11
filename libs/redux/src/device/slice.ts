import { type DeviceLocale, EPOCH_TIMESTAMP, type IsoTimestamp } from "@gigtally/core";
import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";

export interface DeviceState extends Pick<DeviceLocale, "regionCode" | "decimalSeparator" | "timeZone"> {
    /** Advances once a minute. Timestamps of records come from getCurrentTimestamp. */
    now: IsoTimestamp;
}

const initialState: DeviceState = { now: EPOCH_TIMESTAMP, regionCode: null, decimalSeparator: ".", timeZone: "UTC" };

export const appLaunched = createAction<DeviceState>("device/appLaunched");
export const appForegrounded = createAction<DeviceState>("device/appForegrounded");
export const appBackgrounded = createAction("device/appBackgrounded");
export const clockTicked = createAction<DeviceState>("device/clockTicked");

export const isLaunchOrForeground = isAnyOf(appLaunched, appForegrounded);

export const deviceSlice = createSlice({
    name: "device",
    initialState,
    reducers: {},
    extraReducers: (builder) => {
        builder.addMatcher(isAnyOf(isLaunchOrForeground, clockTicked), (_state, { payload }) => payload);
    },
});
