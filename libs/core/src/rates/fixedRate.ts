import type { IsoDate, IsoTimestamp } from "../dates";
import type { EntryFields, FixedRateFields } from "../entries";
import { getEuroRate } from "./convertAmount";
import { isWithinRefreshInterval } from "./refreshInterval";
import type { RateSnapshot, StoredRates } from "./types";

export type FixedRateInputs = Pick<EntryFields, "currency" | "earnedDate" | "rateMode">;

/** Returns the stored snapshot dated date. A fixed snapshot takes precedence over latestSnapshot. */
export const findStoredSnapshot = (
    date: IsoDate,
    { fixedSnapshots, latestSnapshot }: StoredRates
): RateSnapshot | null => fixedSnapshots[date] ?? (latestSnapshot?.date === date ? latestSnapshot : null);

export const readFixedRate = (
    currency: string,
    snapshot: RateSnapshot | null
): Pick<FixedRateFields, "fixedRate" | "fixedRateDate"> => ({
    fixedRate: snapshot === null ? null : getEuroRate(currency, snapshot.rates),
    fixedRateDate: snapshot?.date ?? null,
});

/** Chooses the rate of an entry that is saved at now from storedRates alone, so that Save never waits for a fetch. */
export const chooseFixedRate = (
    { currency, earnedDate, rateMode }: FixedRateInputs,
    storedRates: StoredRates,
    now: IsoTimestamp
): FixedRateFields => {
    if (rateMode === "live") {
        return { fixedRate: null, fixedRateDate: null, fixedRateProvisional: false };
    }
    const exactSnapshot = findStoredSnapshot(earnedDate, storedRates);
    if (exactSnapshot !== null) {
        return { ...readFixedRate(currency, exactSnapshot), fixedRateProvisional: false };
    }
    const { latestSnapshot } = storedRates;
    if (latestSnapshot === null) {
        return { fixedRate: null, fixedRateDate: null, fixedRateProvisional: true };
    }
    const isFinal = latestSnapshot.date < earnedDate && isWithinRefreshInterval(latestSnapshot.fetchedAt, now);
    return {
        ...readFixedRate(currency, findStoredSnapshot(latestSnapshot.date, storedRates)),
        fixedRateProvisional: !isFinal,
    };
};

/** Keeps the rate of savedEntry, which is null for a new entry, unless inputs differs from it. */
export const getFixedRateOnSave = (
    savedEntry: (FixedRateInputs & FixedRateFields) | null,
    inputs: FixedRateInputs,
    storedRates: StoredRates,
    now: IsoTimestamp
): FixedRateFields => {
    if (
        savedEntry?.currency !== inputs.currency ||
        savedEntry.earnedDate !== inputs.earnedDate ||
        savedEntry.rateMode !== inputs.rateMode
    ) {
        return chooseFixedRate(inputs, storedRates, now);
    }
    const { fixedRate, fixedRateDate, fixedRateProvisional } = savedEntry;
    return { fixedRate, fixedRateDate, fixedRateProvisional };
};
