export const LANGUAGES = ["en", "ja", "zh-Hans", "zh-Hant"] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
    /** BCP 47 tags in the user's order of preference. */
    languageTags: string[];
    regionCode: string | null;
    currencyCode: string | null;
    decimalSeparator: "." | ",";
    /** An IANA zone name, or "system". */
    timeZone: string;
}

const TRADITIONAL_CHINESE_SUBTAGS = ["Hant", "TW", "HK", "MO"];

const matchLanguage = (languageTag: string): Language | null => {
    const [languageCode, ...subtags] = languageTag.split("-");
    if (languageCode === "zh") {
        const isTraditional =
            !subtags.includes("Hans") && subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
        return isTraditional ? "zh-Hant" : "zh-Hans";
    }
    return languageCode === "en" || languageCode === "ja" ? languageCode : null;
};

/** Returns the first supported language of languageTags, else English. */
export const chooseLanguage = (languageTags: readonly string[]): Language =>
    languageTags.map(matchLanguage).find((language) => language !== null) ?? "en";

/** Returns the locale that formats numbers and dates: the app's language with the device's region. */
export const getFormatLocale = (language: Language, regionCode: string | null): string =>
    regionCode === null ? language : `${language}-${regionCode}`;
