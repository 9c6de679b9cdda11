import type { Language, LedgerSort, Settings } from "@gigtally/core";
import type { RootState } from "../types";

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectRefCurrency = (state: RootState): string => state.settings.refCurrency;

export const selectLanguage = (state: RootState): Language => state.settings.language;

export const selectLedgerSort = (state: RootState): LedgerSort => state.settings.ledgerSort;

export const selectIsFirstLaunch = (state: RootState): boolean => state.settings.trialStart === null;
