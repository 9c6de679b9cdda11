import type { ConversionContext, RateSnapshot } from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectRefCurrency } from "../settings/selectors";
import type { RootState } from "../types";

export const selectLatestSnapshot = (state: RootState): RateSnapshot | null => state.rates.latestSnapshot;

export const selectIsRefreshingRates = (state: RootState): boolean => state.rateRefresh.isRefreshing;

export const selectHasRefreshFailed = (state: RootState): boolean => state.rateRefresh.failedAt !== null;

export const selectConversionContext = createSelector(
    [selectRefCurrency, selectLatestSnapshot, (state: RootState) => state.rates.fixedSnapshots],
    (refCurrency, latestSnapshot, fixedSnapshots): ConversionContext => ({
        refCurrency,
        latestSnapshot,
        fixedSnapshots,
    })
);
