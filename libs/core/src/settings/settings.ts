import type { IsoTimestamp } from "../dates";
import type { LeadDays, LedgerSort } from "../entries";
import { CURRENCY_CODES } from "../money";
import { chooseLanguage, type DeviceLocale, type Language } from "./locale";

export const THEME_IDS = [1, 2, 3, 4, 5, 6] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const isDarkTheme = (themeId: ThemeId): boolean => themeId === 2 || themeId === 6;

export interface Settings {
    refCurrency: string;
    language: Language;
    theme: ThemeId;
    defaultLeadDays: LeadDays;
    ledgerSort: LedgerSort;
    syncEnabled: boolean;
    lastSyncedAt: IsoTimestamp | null;
    /** Null until the first-launch screen is completed. */
    trialStart: IsoTimestamp | null;
    proOwned: boolean;
}

const FALLBACK_CURRENCIES: Record<Language, string> = { en: "USD", ja: "JPY", "zh-Hans": "CNY", "zh-Hant": "TWD" };

export const createDefaultSettings = ({
    languageTags,
    currencyCode,
}: Pick<DeviceLocale, "languageTags" | "currencyCode">): Settings => {
    const language = chooseLanguage(languageTags);
    return {
        refCurrency: CURRENCY_CODES.find((code) => code === currencyCode) ?? FALLBACK_CURRENCIES[language],
        language,
        theme: 1,
        defaultLeadDays: 3,
        ledgerSort: { field: "earnedDate", dir: "desc" },
        syncEnabled: false,
        lastSyncedAt: null,
        trialStart: null,
        proOwned: false,
    };
};
