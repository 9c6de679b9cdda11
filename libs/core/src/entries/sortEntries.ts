import { groupItems } from "../collections";
import { type ConversionContext, convertEntry } from "../rates";
import { compareByCreation } from "../records";
import type { Entry } from "./types";

export const SORT_FIELDS = ["earnedDate", "amount", "deadline", "expectedPayDate"] as const;
export const SORT_DIRECTIONS = ["asc", "desc"] as const;

export interface LedgerSort {
    field: (typeof SORT_FIELDS)[number];
    dir: (typeof SORT_DIRECTIONS)[number];
}

const getSortValue = (
    entry: Entry,
    field: LedgerSort["field"],
    context: ConversionContext
): string | number | undefined =>
    field === "amount" ? convertEntry(entry, context)?.toNumber() : (entry[field] ?? undefined);

/** Entries without the sort value come last in both directions. Ties go by createdAt, then id. */
export const sortEntries = (entries: readonly Entry[], sort: LedgerSort, context: ConversionContext): Entry[] => {
    const sign = sort.dir === "asc" ? 1 : -1;
    // Many entries share a date, so sorting the groups takes far fewer comparisons than sorting the entries.
    const groups = groupItems(entries, (entry) => getSortValue(entry, sort.field, context));
    const sortValues = [...groups.keys()]
        .filter((value) => value !== undefined)
        .sort((left, right) => (left < right ? -sign : sign));
    return [...sortValues, undefined].flatMap((value) => {
        const tiedEntries = groups.get(value)?.sort(compareByCreation) ?? [];
        return sort.dir === "asc" ? tiedEntries : tiedEntries.reverse();
    });
};
