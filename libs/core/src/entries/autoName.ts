import { type Chip, CHIP_ID_FIELDS, type ChipKind, type ChipsById } from "../chips";
import type { EntryFields, EntryKind } from "./types";

type ChipReferences = Pick<EntryFields, "kind" | "platformId" | "typeId" | "categoryId">;
export type AutoNameFields = ChipReferences & Pick<EntryFields, "earnedDate">;

/** Returns the chip kinds that an entry of entryKind can reference, the most specific first. */
export const getChipKinds = (entryKind: EntryKind): ChipKind[] =>
    entryKind === "expense" ? ["expense_category"] : ["platform", "income_type"];

/** Returns the chips that entry references, archived ones included. */
export const getEntryChips = (entry: ChipReferences, chipsById: ChipsById): Chip[] =>
    getChipKinds(entry.kind).flatMap((chipKind) => {
        const chipId = entry[CHIP_ID_FIELDS[chipKind]];
        return chipId === null ? [] : (chipsById[chipId] ?? []);
    });

/** Returns "<chip label> <earnedDate>", or numberedName (the translated "Case #n") if entry has no chip. */
export const getAutoName = (entry: AutoNameFields, chipsById: ChipsById, numberedName: string): string => {
    const [chip] = getEntryChips(entry, chipsById);
    return chip === undefined ? numberedName : `${chip.label} ${entry.earnedDate}`;
};
