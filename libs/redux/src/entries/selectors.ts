import {
    type AutoNameFields,
    type ConvertibleEntry,
    type Entry,
    type EntryDraft,
    type FixedRateInputs,
    getFixedRateOnSave,
    parseAmountInput,
    filterEntries,
    filterIncome,
    getAutoName,
    getMonth,
    getMonthRange,
    groupAwaitingEntries,
    isAwaitingPayment,
    isLateToPay,
    type LedgerFilter,
    sortEntries,
    sumEntries,
} from "@gigtally/core";
import { getTranslator } from "@gigtally/translations";
import { createSelector } from "@reduxjs/toolkit";
import { selectChipsById } from "../chips/selectors";
import { selectDecimalSeparator, selectNow, selectToday } from "../device/selectors";
import { selectConversionContext } from "../rates/selectors";
import { selectLanguage, selectLedgerSort } from "../settings/selectors";
import type { RootState } from "../types";

/** Every entry that is not a tombstone. */
export const selectEntries = createSelector([(state: RootState) => state.entries], ({ ids, entities }) =>
    ids.map((id) => entities[id] as Entry).filter((entry) => !entry.deleted)
);

/** Returns null if the entry does not exist or is a tombstone. */
export const selectEntryById = (state: RootState, entryId: string): Entry | null => {
    const entry = state.entries.entities[entryId];
    return entry === undefined || entry.deleted ? null : entry;
};

export const selectHasEntries = (state: RootState): boolean => selectEntries(state).length > 0;

const selectSortedEntries = createSelector([selectEntries, selectLedgerSort, selectConversionContext], sortEntries);

export const selectLedgerEntries = createSelector(
    [selectSortedEntries, (_state: RootState, filter: LedgerFilter) => filter, selectChipsById],
    filterEntries
);

export const selectAwaitingEntries = createSelector([selectEntries], (entries) => entries.filter(isAwaitingPayment));

export const selectAwaitingTotal = createSelector([selectAwaitingEntries, selectConversionContext], sumEntries);

export const selectAwaitingGroups = createSelector(
    [selectAwaitingEntries, selectToday, selectConversionContext],
    groupAwaitingEntries
);

export const selectLateCount = createSelector(
    [selectAwaitingEntries, selectToday],
    (entries, today) => entries.filter((entry) => isLateToPay(entry, today)).length
);

export const selectMonthIncome = createSelector(
    [selectEntries, selectToday, selectConversionContext],
    (entries, today, context) => {
        const month = getMonth(today);
        const range = getMonthRange(month);
        return {
            month,
            earned: sumEntries(filterIncome(entries, "earned", range), context),
            received: sumEntries(filterIncome(entries, "received", range), context),
        };
    }
);

export const selectEntryCountsByChipId = createSelector([selectEntries], (entries) => {
    const entryCounts = new Map<string | null, number>();
    for (const { platformId, typeId, categoryId } of entries) {
        for (const chipId of [platformId, typeId, categoryId]) {
            entryCounts.set(chipId, (entryCounts.get(chipId) ?? 0) + 1);
        }
    }
    return entryCounts;
});

/** A new entry's number follows the count of all entries, tombstones included. */
export const selectCaseNumber = (state: RootState, entryId: string): number =>
    state.entries.entities[entryId]?.caseNumber ?? state.entries.ids.length + 1;

export const selectAutoName = (state: RootState, entryId: string, fields: AutoNameFields): string => {
    const t = getTranslator(selectLanguage(state));
    return getAutoName(
        fields,
        selectChipsById(state),
        t("entry.numberedName", { number: selectCaseNumber(state, entryId) })
    );
};

/** Returns the amount and rate that saving draft now would store. An invalid amountText gives a null amount. */
export const selectDraftConversion = (
    state: RootState,
    entryId: string,
    draft: FixedRateInputs & Pick<EntryDraft, "amountText">
): ConvertibleEntry => {
    const parsedAmount = parseAmountInput(draft.amountText, draft.currency, selectDecimalSeparator(state));
    return {
        amountMinor: "amount" in parsedAmount ? parsedAmount.amount : null,
        currency: draft.currency,
        rateMode: draft.rateMode,
        ...getFixedRateOnSave(selectEntryById(state, entryId), draft, state.rates, selectNow(state)),
    };
};
