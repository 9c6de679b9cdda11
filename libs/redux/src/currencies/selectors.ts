import { CURRENCY_CODES, getEuroRate, getRateQuote, normalizeText } from "@gigtally/core";
import { getCurrencyName } from "@gigtally/translations";
import { createSelector } from "@reduxjs/toolkit";
import { selectEntries } from "../entries/selectors";
import { selectLatestSnapshot } from "../rates/selectors";
import { selectLanguage, selectRefCurrency } from "../settings/selectors";
import type { RootState } from "../types";

export interface CurrencyOption {
    code: string;
    name: string;
    /** False while there is no snapshot to tell. */
    lacksRate: boolean;
}

const selectUsedCurrencies = createSelector([selectEntries], (entries) =>
    [...new Set(entries.map((entry) => entry.currency))].sort()
);

/** The reference currency, then the currencies of entries, then the rest by code. */
const selectAllCurrencyOptions = createSelector(
    [selectRefCurrency, selectUsedCurrencies, selectLatestSnapshot, selectLanguage],
    (refCurrency, usedCurrencies, snapshot, language): CurrencyOption[] =>
        [...new Set([refCurrency, ...usedCurrencies, ...CURRENCY_CODES])].map((code) => ({
            code,
            name: getCurrencyName(code, language),
            lacksRate: snapshot !== null && getEuroRate(code, snapshot.rates) === null,
        }))
);

/** The options whose code, name or English name contains the query. */
export const selectCurrencyOptions = createSelector(
    [selectAllCurrencyOptions, (_state: RootState, query: string) => normalizeText(query)],
    (options, query) =>
        options.filter(({ code, name }) =>
            normalizeText(`${code} ${name} ${getCurrencyName(code, "en")}`).includes(query)
        )
);

/** The latest rate of each other currency against the reference currency. */
export const selectRateList = createSelector(
    [selectAllCurrencyOptions, selectRefCurrency, selectLatestSnapshot],
    (options, refCurrency, snapshot) =>
        options.flatMap((option) => {
            const quote = getRateQuote(option.code, refCurrency, snapshot?.rates ?? {});
            return quote === null || option.code === refCurrency ? [] : { ...option, quote };
        })
);

/** True if an entry needs a rate and no refresh has ever succeeded. */
export const selectNeedsFirstSnapshot = (state: RootState): boolean =>
    selectLatestSnapshot(state) === null &&
    selectUsedCurrencies(state).some((currency) => currency !== selectRefCurrency(state));
