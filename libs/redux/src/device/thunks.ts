import type { Device } from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import type { AppThunk } from "../types";
import { appBackgrounded, appForegrounded, appLaunched, clockTicked, type DeviceState } from "./slice";

const readDeviceState = (device: Device): DeviceState => {
    const { regionCode, decimalSeparator, timeZone } = device.getLocale();
    return { now: getCurrentTimestamp(), regionCode, decimalSeparator, timeZone };
};

export const launchApp =
    (): AppThunk =>
    (dispatch, _getState, { device }) => {
        dispatch(appLaunched(readDeviceState(device)));
    };

export const enterForeground =
    (): AppThunk =>
    (dispatch, _getState, { device }) => {
        dispatch(appForegrounded(readDeviceState(device)));
    };

export const enterBackground = (): AppThunk => (dispatch) => {
    dispatch(appBackgrounded());
};

export const advanceClock =
    (): AppThunk =>
    (dispatch, _getState, { device }) => {
        dispatch(clockTicked(readDeviceState(device)));
    };
