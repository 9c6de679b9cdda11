import type { IsoDate } from "../dates";
import type { EntryFields, FixedRateFields } from "../entries";
import type { Decimal } from "../money";
import { convertAmount } from "./convertAmount";
import type { ConversionContext, RateSnapshot } from "./types";

/** The part of an entry, or of a form's draft, that decides its value in the reference currency. */
export type ConvertibleEntry = Pick<EntryFields, "amountMinor" | "currency" | "rateMode"> & FixedRateFields;

interface CachedConversion {
    refCurrency: string;
    snapshot: RateSnapshot | null;
    value: Decimal | null;
}

/** Entries are immutable, so a value holds until the reference currency or the entry's snapshot changes. */
const cachedConversions = new WeakMap<ConvertibleEntry, CachedConversion>();

const getEntrySnapshot = (entry: ConvertibleEntry, context: ConversionContext): RateSnapshot | null => {
    if (entry.rateMode === "live") {
        return context.latestSnapshot;
    }
    return entry.fixedRateDate === null ? null : (context.fixedSnapshots[entry.fixedRateDate] ?? null);
};

/** Returns the rates that convert entry. The rate of a fixed entry's own currency is its fixedRate. */
export const getEntryRates = (entry: ConvertibleEntry, context: ConversionContext): RateSnapshot["rates"] => {
    const snapshotRates = getEntrySnapshot(entry, context)?.rates ?? {};
    if (entry.rateMode === "live" || entry.fixedRate === snapshotRates[entry.currency]) {
        return snapshotRates;
    }
    const referenceRate = snapshotRates[context.refCurrency];
    return {
        ...(referenceRate !== undefined && { [context.refCurrency]: referenceRate }),
        ...(entry.fixedRate !== null && { [entry.currency]: entry.fixedRate }),
    };
};

/** Returns the date of the snapshot that converts entry, or null if there is none or entry needs no rate. */
export const getEntryRateDate = (entry: ConvertibleEntry, context: ConversionContext): IsoDate | null => {
    if (entry.currency === context.refCurrency) {
        return null;
    }
    return entry.rateMode === "live" ? (context.latestSnapshot?.date ?? null) : entry.fixedRateDate;
};

/** Returns the unsigned, unrounded value in context.refCurrency, or null if entry has no amount or no rate. */
export const convertEntry = (entry: ConvertibleEntry, context: ConversionContext): Decimal | null => {
    if (entry.amountMinor === null) {
        return null;
    }
    const { refCurrency } = context;
    const snapshot = getEntrySnapshot(entry, context);
    const cached = cachedConversions.get(entry);
    if (cached?.refCurrency === refCurrency && cached.snapshot === snapshot) {
        return cached.value;
    }
    const value = convertAmount(entry.amountMinor, entry.currency, refCurrency, getEntryRates(entry, context));
    cachedConversions.set(entry, { refCurrency, snapshot, value });
    return value;
};
