import type { ChipsById } from "../chips";
import { normalizeText } from "../text";
import { getEntryChips } from "./autoName";
import type { Entry, EntryKind, EntryStatus } from "./types";

/** A null status or kind matches every entry. */
export interface LedgerFilter {
    status: EntryStatus | null;
    kind: EntryKind | null;
    query: string;
}

export const EMPTY_LEDGER_FILTER: LedgerFilter = { status: null, kind: null, query: "" };

const getSearchText = (entry: Entry, chipsById: ChipsById): string =>
    normalizeText([entry.name, entry.notes, ...getEntryChips(entry, chipsById).map((chip) => chip.label)].join(" "));

const matchesTerms = (searchText: string, terms: readonly string[]): boolean =>
    terms.every((term) => searchText.includes(term));

/** Every word of filter.query must occur in the name, the notes or a chip label. */
export const filterEntries = (entries: readonly Entry[], filter: LedgerFilter, chipsById: ChipsById): Entry[] => {
    const terms = normalizeText(filter.query).split(" ").filter(Boolean);
    return entries.filter(
        (entry) =>
            (filter.status === null || entry.status === filter.status) &&
            (filter.kind === null || entry.kind === filter.kind) &&
            (terms.length === 0 || matchesTerms(getSearchText(entry, chipsById), terms))
    );
};
