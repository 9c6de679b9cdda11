import type { IsoTimestamp } from "../dates";
import { isDarkTheme, type Settings, type ThemeId } from "../settings";

export const TRIAL_DAYS = 7;

const DAY_MS = 24 * 60 * 60 * 1000;
const FREE_LIGHT_THEME: ThemeId = 1;
const FREE_DARK_THEME: ThemeId = 2;

/** Returns the remaining days, rounded up and clamped to 0..TRIAL_DAYS. */
export const getTrialDaysLeft = (trialStart: IsoTimestamp | null, now: IsoTimestamp): number => {
    const elapsedDays = (Date.parse(now) - Date.parse(trialStart ?? now)) / DAY_MS;
    return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(TRIAL_DAYS - elapsedDays)));
};

/** Decides access to every Pro feature: the forecast, the breakdowns, export and the Pro themes. */
export const hasProAccess = (settings: Pick<Settings, "proOwned" | "trialStart">, now: IsoTimestamp): boolean =>
    settings.proOwned || getTrialDaysLeft(settings.trialStart, now) > 0;

/** Returns themeId, or without Pro access the free theme of the same brightness. */
export const getAvailableTheme = (themeId: ThemeId, isProAccessible: boolean): ThemeId => {
    if (isProAccessible) {
        return themeId;
    }
    return isDarkTheme(themeId) ? FREE_DARK_THEME : FREE_LIGHT_THEME;
};
