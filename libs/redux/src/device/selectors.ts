import { getFormatLocale, getLocalDate, type IsoTimestamp } from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";

export const selectNow = (state: RootState): IsoTimestamp => state.device.now;

export const selectTimeZone = (state: RootState): string => state.device.timeZone;

export const selectDecimalSeparator = (state: RootState): string => state.device.decimalSeparator;

export const selectToday = createSelector([selectNow, selectTimeZone], getLocalDate);

export const selectFormatLocale = (state: RootState): string =>
    getFormatLocale(state.settings.language, state.device.regionCode);
