import {
    type ChipKind,
    computeBreakdown,
    computeForecast,
    computeMonthlyNet,
    getChartMonths,
    getPeriodRange,
    type IncomeBasis,
    listReportPeriods,
    type ReportPeriod,
} from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectChipsById } from "../chips/selectors";
import { selectToday } from "../device/selectors";
import { selectEntries } from "../entries/selectors";
import { selectConversionContext } from "../rates/selectors";
import type { RootState } from "../types";

export interface ReportOptions {
    period: ReportPeriod;
    basis: IncomeBasis;
}

const selectOptions = (_state: RootState, options: ReportOptions): ReportOptions => options;
const selectChipKind = (_state: RootState, _options: ReportOptions, chipKind: ChipKind): ChipKind => chipKind;

export const selectReportPeriods = createSelector([selectEntries], listReportPeriods);

export const selectMonthlyNet = createSelector(
    [selectEntries, selectToday, selectConversionContext, selectOptions],
    (entries, today, context, { period, basis }) =>
        computeMonthlyNet(entries, getChartMonths(period, today), basis, context)
);

export const selectForecast = createSelector([selectEntries, selectToday, selectConversionContext], computeForecast);

export const selectBreakdown = createSelector(
    [selectEntries, selectToday, selectChipsById, selectConversionContext, selectOptions, selectChipKind],
    (entries, today, chipsById, context, { period, basis }, chipKind) =>
        computeBreakdown(entries, { chipKind, basis, range: getPeriodRange(period, today) }, chipsById, context)
);
