import type { IsoTimestamp } from "../dates";
import { editRecord, getEditTimestamp } from "../records";
import { compareStrings } from "../text";
import type { Chip, ChipKind } from "./types";

export interface OrderedChips {
    activeChips: Chip[];
    archivedChips: Chip[];
}

/** Orders the chips of kind by sortIndex, then id. */
export const getOrderedChips = (chips: readonly Chip[], kind: ChipKind): OrderedChips => {
    const sortedChips = chips
        .filter((chip) => chip.kind === kind)
        .sort((left, right) => left.sortIndex - right.sortIndex || compareStrings(left.id, right.id));
    return {
        activeChips: sortedChips.filter((chip) => !chip.archived),
        archivedChips: sortedChips.filter((chip) => chip.archived),
    };
};

export const getNextSortIndex = (chips: readonly Chip[], kind: ChipKind): number =>
    Math.max(-1, ...chips.filter((chip) => chip.kind === kind).map((chip) => chip.sortIndex)) + 1;

/**
 * Moves the chip with chipId to toIndex among the active chips of its kind. toIndex is clamped, because the list can
 * shrink during a drag. Returns every chip of that kind with one timestamp, so that the later of two reorders wins
 * a merge whole, or an empty array if the order does not change.
 */
export const moveChipToIndex = (chips: readonly Chip[], chipId: string, toIndex: number, now: IsoTimestamp): Chip[] => {
    const movedChip = chips.find((chip) => chip.id === chipId);
    if (movedChip === undefined || movedChip.archived) {
        return [];
    }
    const { activeChips, archivedChips } = getOrderedChips(chips, movedChip.kind);
    const reorderedChips = activeChips.filter((chip) => chip !== movedChip);
    reorderedChips.splice(Math.max(0, toIndex), 0, movedChip);
    if (reorderedChips.indexOf(movedChip) === activeChips.indexOf(movedChip)) {
        return [];
    }
    const chipsOfKind = [...reorderedChips, ...archivedChips];
    const timestamp = getEditTimestamp(chipsOfKind, now);
    return chipsOfKind.map((chip, sortIndex) => editRecord(chip, { sortIndex }, timestamp));
};
