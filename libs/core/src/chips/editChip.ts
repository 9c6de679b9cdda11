import type { IsoTimestamp } from "../dates";
import { editRecord } from "../records";
import { findChipByLabel } from "./chipLabel";
import { getNextSortIndex } from "./chipOrder";
import type { Chip } from "./types";

/** Returns chip as the last active chip of its kind. */
export const unarchiveChip = (chips: readonly Chip[], chip: Chip, now: IsoTimestamp): Chip =>
    editRecord(chip, { archived: false, sortIndex: getNextSortIndex(chips, chip.kind) }, now);

/** Returns the chip that already has label, restored if it was archived, or else a new chip that goes last. */
export const findOrCreateChip = (
    chips: readonly Chip[],
    { id, kind, label }: Pick<Chip, "id" | "kind" | "label">,
    now: IsoTimestamp
): Chip => {
    const existingChip = findChipByLabel(chips, kind, label);
    if (existingChip !== undefined) {
        return existingChip.archived ? unarchiveChip(chips, existingChip, now) : existingChip;
    }
    return {
        id,
        kind,
        label: label.trim(),
        sortIndex: getNextSortIndex(chips, kind),
        archived: false,
        createdAt: now,
        updatedAt: now,
        fieldUpdatedAt: {},
    };
};
