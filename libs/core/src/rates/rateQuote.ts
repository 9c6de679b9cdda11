import type { IsoDate } from "../dates";
import type { Decimal } from "../money";
import { convertAmount, getEuroRate } from "./convertAmount";
import { type ConvertibleEntry, getEntryRateDate, getEntryRates } from "./convertEntry";
import type { ConversionContext, RateSnapshot } from "./types";

/** 1 baseCurrency = rate quoteCurrency. */
export interface RateQuote {
    baseCurrency: string;
    quoteCurrency: string;
    rate: Decimal;
}

export type RateState = "live" | "fixed" | "provisional";

export interface EntryRateQuote extends RateQuote {
    date: IsoDate;
    state: RateState;
}

/** Quotes the pair in the direction whose rate is at least 1. Returns null if rates lacks either currency. */
export const getRateQuote = (currency: string, refCurrency: string, rates: RateSnapshot["rates"]): RateQuote | null => {
    const rate = convertAmount("1", refCurrency, currency, rates);
    if (rate === null) {
        return null;
    }
    return rate.gte(1)
        ? { baseCurrency: refCurrency, quoteCurrency: currency, rate }
        : getRateQuote(refCurrency, currency, rates);
};

export const getRateState = (entry: ConvertibleEntry): RateState =>
    entry.rateMode === "fixed" && entry.fixedRateProvisional ? "provisional" : entry.rateMode;

/** Returns null if entry is in the reference currency or has no rate. */
export const getEntryRateQuote = (entry: ConvertibleEntry, context: ConversionContext): EntryRateQuote | null => {
    const date = getEntryRateDate(entry, context);
    const quote = getRateQuote(entry.currency, context.refCurrency, getEntryRates(entry, context));
    return date === null || quote === null ? null : { ...quote, date, state: getRateState(entry) };
};

/** For an entry without a rate, returns the currency that its snapshot lacks, or null if a fetch is pending. */
export const getMissingRateCurrency = (entry: ConvertibleEntry, context: ConversionContext): string | null => {
    if (getEntryRateDate(entry, context) === null && getRateState(entry) !== "fixed") {
        return null;
    }
    return getEuroRate(entry.currency, getEntryRates(entry, context)) === null ? entry.currency : context.refCurrency;
};
