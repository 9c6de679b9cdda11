import type { ChipsById } from "../chips";
import { normalizeText } from "../text";
import type { Entry, EntryKind, EntryStatus } from "./types";

/** A null status or kind matches every entry. */
export interface LedgerFilter {
    status: EntryStatus | null;
    kind: EntryKind | null;
    query: string;
}

export const EMPTY_LEDGER_FILTER: LedgerFilter = { status: null, kind: null, query: "" };

/** Entries are immutable, so each is normalized once instead of on every keystroke. */
const searchTexts = new WeakMap<Entry, string>();

const getSearchText = (entry: Entry): string => {
    const searchText = searchTexts.get(entry) ?? normalizeText(`${entry.name} ${entry.notes}`);
    searchTexts.set(entry, searchText);
    return searchText;
};

const filterByTerm = (entries: readonly Entry[], term: string, chipsById: ChipsById): Entry[] => {
    const matchingChips = Object.values(chipsById).filter((chip) => normalizeText(chip.label).includes(term));
    const chipIds = new Set<string | null>(matchingChips.map((chip) => chip.id));
    return entries.filter(
        (entry) =>
            getSearchText(entry).includes(term) ||
            chipIds.has(entry.platformId) ||
            chipIds.has(entry.typeId) ||
            chipIds.has(entry.categoryId)
    );
};

/** Every word of query must occur in the name, the notes or a chip label. */
export const filterEntries = (
    entries: readonly Entry[],
    { status, kind, query }: LedgerFilter,
    chipsById: ChipsById
): Entry[] => {
    const terms = normalizeText(query).split(" ").filter(Boolean);
    return terms.reduce(
        (matches, term) => filterByTerm(matches, term, chipsById),
        entries.filter(
            (entry) => (status === null || entry.status === status) && (kind === null || entry.kind === kind)
        )
    );
};
