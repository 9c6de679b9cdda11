import { getAvailableTheme, getTrialDaysLeft, hasProAccess, type ThemeId } from "@gigtally/core";
import type { RootState } from "../types";

export const selectIsProOwned = (state: RootState): boolean => state.settings.proOwned;

export const selectTrialDaysLeft = (state: RootState): number =>
    getTrialDaysLeft(state.settings.trialStart, state.device.now);

export const selectHasProAccess = (state: RootState): boolean => hasProAccess(state.settings, state.device.now);

export const selectActiveThemeId = (state: RootState): ThemeId =>
    getAvailableTheme(state.settings.theme, selectHasProAccess(state));
