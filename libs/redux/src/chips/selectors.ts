import { type ChipKind, type ChipsById, getOrderedChips } from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";

export const selectChipsById = (state: RootState): ChipsById => state.chips.entities;

export const selectAllChips = createSelector([selectChipsById], (chipsById) => Object.values(chipsById));

/** The one order that every list of chips uses. */
export const selectOrderedChips = createSelector(
    [selectAllChips, (_state: RootState, kind: ChipKind) => kind],
    getOrderedChips
);
