import {
    type Chip,
    type ChipKind,
    editRecord,
    findOrCreateChip,
    type IsoTimestamp,
    moveChipToIndex,
    unarchiveChip,
} from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import { recordsUpserted } from "../records/actions";
import type { AppThunk } from "../types";
import { selectAllChips, selectChipsById } from "./selectors";

const updateChip =
    (chipId: string, getUpdatedChip: (chip: Chip, now: IsoTimestamp, chips: Chip[]) => Chip): AppThunk =>
    (dispatch, getState) => {
        const chip = selectChipsById(getState())[chipId];
        if (chip === undefined) {
            throw new Error(`chipId ${chipId} is unknown`);
        }
        dispatch(recordsUpserted({ chips: [getUpdatedChip(chip, getCurrentTimestamp(), selectAllChips(getState()))] }));
    };

/** Returns the id of the new chip, or of the existing chip with an equal label. */
export const addChip =
    (kind: ChipKind, label: string): AppThunk<string> =>
    (dispatch, getState, { device }) => {
        const chip = findOrCreateChip(
            selectAllChips(getState()),
            { id: device.createId(), kind, label },
            getCurrentTimestamp()
        );
        dispatch(recordsUpserted({ chips: [chip] }));
        return chip.id;
    };

export const renameChip = (chipId: string, label: string): AppThunk =>
    updateChip(chipId, (chip, now) => editRecord(chip, { label: label.trim() }, now));

/** Keeps sortIndex, so that passing false undoes an archive. */
export const setChipArchived = (chipId: string, archived: boolean): AppThunk =>
    updateChip(chipId, (chip, now) => editRecord(chip, { archived }, now));

export const restoreChip = (chipId: string): AppThunk =>
    updateChip(chipId, (chip, now, chips) => unarchiveChip(chips, chip, now));

/** Returns false, and dispatches nothing, if the order does not change. */
export const moveChip =
    (chipId: string, toIndex: number): AppThunk<boolean> =>
    (dispatch, getState) => {
        const chips = moveChipToIndex(selectAllChips(getState()), chipId, toIndex, getCurrentTimestamp());
        if (chips.length > 0) {
            dispatch(recordsUpserted({ chips }));
        }
        return chips.length > 0;
    };
