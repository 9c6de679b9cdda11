import type { Language } from "@gigtally/core";
import en from "./currencies/en.json";
import ja from "./currencies/ja.json";
import zhHans from "./currencies/zh-Hans.json";
import zhHant from "./currencies/zh-Hant.json";

/** From the Unicode CLDR. Hermes has no Intl.DisplayNames. */
const CURRENCY_NAMES: Record<Language, Record<string, string>> = { en, ja, "zh-Hans": zhHans, "zh-Hant": zhHant };

export const getCurrencyName = (currency: string, language: Language): string =>
    CURRENCY_NAMES[language][currency] ?? currency;
