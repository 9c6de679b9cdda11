import { type ConversionContext, convertEntry } from "../rates";
import { compareStrings } from "../text";
import type { Entry } from "./types";

export const SORT_FIELDS = ["earnedDate", "amount", "deadline", "expectedPayDate"] as const;
export const SORT_DIRECTIONS = ["asc", "desc"] as const;

export interface LedgerSort {
    field: (typeof SORT_FIELDS)[number];
    dir: (typeof SORT_DIRECTIONS)[number];
}

const getSortValue = (entry: Entry, field: LedgerSort["field"], context: ConversionContext): string | number | null =>
    field === "amount" ? (convertEntry(entry, context)?.toNumber() ?? null) : entry[field];

/** Entries without the sort value come last in both directions. Ties go by createdAt, then id. */
export const sortEntries = (entries: readonly Entry[], sort: LedgerSort, context: ConversionContext): Entry[] => {
    const sign = sort.dir === "asc" ? 1 : -1;
    return entries
        .map((entry) => ({ entry, value: getSortValue(entry, sort.field, context) }))
        .sort((left, right) => {
            if (left.value === right.value) {
                return (
                    sign *
                    (compareStrings(left.entry.createdAt, right.entry.createdAt) ||
                        compareStrings(left.entry.id, right.entry.id))
                );
            }
            if (left.value === null || right.value === null) {
                return left.value === null ? 1 : -1;
            }
            return left.value < right.value ? -sign : sign;
        })
        .map(({ entry }) => entry);
};
