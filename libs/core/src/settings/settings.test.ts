import { createDefaultSettings } from "./settings";

it.each([
    [["ja-JP"], "ja"],
    [["zh-TW"], "zh-Hant"],
    [["zh-HK"], "zh-Hant"],
    [["zh-Hant-US"], "zh-Hant"],
    [["zh-Hans-HK"], "zh-Hans"],
    [["zh-CN"], "zh-Hans"],
    [["de-DE", "ja-DE"], "ja"],
    [["de-DE"], "en"],
])("defaults the language for %j to %s", (languageTags, expectedLanguage) => {
    expect(createDefaultSettings({ languageTags, currencyCode: null }).language).toBe(expectedLanguage);
});

it.each([
    ["CHF", "CHF"],
    [null, "JPY"],
    ["XXX", "JPY"],
])("defaults refCurrency for a Japanese device with currencyCode %s to %s", (currencyCode, expectedCurrency) => {
    expect(createDefaultSettings({ languageTags: ["ja"], currencyCode }).refCurrency).toBe(expectedCurrency);
});
