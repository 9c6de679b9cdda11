import type { IsoDate, IsoTimestamp } from "../dates";

export const BASE_CURRENCY = "EUR";

/** One ECB publication. */
export interface RateSnapshot {
    date: IsoDate;
    base: typeof BASE_CURRENCY;
    /** Units of each currency per EUR, as decimal strings. EUR is not listed. */
    rates: Record<string, string>;
    fetchedAt: IsoTimestamp;
}

export interface StoredRates {
    /** Replaced by each refresh. */
    latestSnapshot: RateSnapshot | null;
    /** The snapshots that fixed entries reference. A fetch never replaces one. */
    fixedSnapshots: Record<IsoDate, RateSnapshot>;
}

export interface ConversionContext extends StoredRates {
    refCurrency: string;
}
