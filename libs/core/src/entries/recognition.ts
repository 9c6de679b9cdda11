import { type DateRange, isInRange, type IsoDate } from "../dates";
import type { Entry } from "./types";

export const INCOME_BASES = ["earned", "received"] as const;
export type IncomeBasis = (typeof INCOME_BASES)[number];

/** Returns the date on which entry counts as income under basis, or null if it does not count. */
export const getIncomeDate = (entry: Entry, basis: IncomeBasis): IsoDate | null => {
    if (basis === "received") {
        return entry.status === "paid" ? entry.paidDate : null;
    }
    return entry.kind === "expense" || entry.status === "pitched" ? null : entry.earnedDate;
};

export const filterIncome = (entries: readonly Entry[], basis: IncomeBasis, range: DateRange): Entry[] =>
    entries.filter((entry) => isInRange(getIncomeDate(entry, basis), range));

export const filterExpenses = (entries: readonly Entry[], range: DateRange): Entry[] =>
    entries.filter((entry) => entry.kind === "expense" && isInRange(entry.earnedDate, range));

export const isAwaitingPayment = (entry: Entry): boolean => entry.status === "awaiting";
