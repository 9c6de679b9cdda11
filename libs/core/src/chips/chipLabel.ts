import { countCharacters, normalizeText } from "../text";
import type { Chip, ChipKind } from "./types";

export const MAX_CHIP_LABEL_LENGTH = 40;

export type ChipLabelError = "blank" | "tooLong" | "duplicate" | "duplicateArchived";

/** Ignores case and character width. If sync has produced equal labels, an active chip takes precedence. */
export const findChipByLabel = (chips: readonly Chip[], kind: ChipKind, label: string): Chip | undefined => {
    const matches = chips.filter((chip) => chip.kind === kind && normalizeText(chip.label) === normalizeText(label));
    return matches.find((chip) => !chip.archived) ?? matches[0];
};

/** Returns null if label is valid and differs from the label of every chip of kind in conflictingChips. */
export const validateChipLabel = (
    label: string,
    kind: ChipKind,
    conflictingChips: readonly Chip[]
): ChipLabelError | null => {
    const characterCount = countCharacters(label.trim());
    if (characterCount === 0) {
        return "blank";
    }
    if (characterCount > MAX_CHIP_LABEL_LENGTH) {
        return "tooLong";
    }
    const duplicate = findChipByLabel(conflictingChips, kind, label);
    if (duplicate === undefined) {
        return null;
    }
    return duplicate.archived ? "duplicateArchived" : "duplicate";
};
