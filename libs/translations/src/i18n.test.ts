import { CURRENCY_CODES, LANGUAGES } from "@gigtally/core";
import { getCurrencyName } from "./currencyNames";
import { getTranslator, TRANSLATIONS } from "./i18n";

const flattenMessages = (messages, prefix = "") =>
    Object.entries(messages).flatMap(([key, value]) =>
        typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
    );

const listKeys = (language) =>
    flattenMessages(TRANSLATIONS[language])
        .map(([key]) => key)
        .sort();

const getPlaceholders = (language) =>
    Object.fromEntries(
        flattenMessages(TRANSLATIONS[language]).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()])
    );

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", (language) => {
    it("has exactly the keys of English", () => {
        expect(listKeys(language)).toEqual(listKeys("en"));
    });

    it("has the placeholders of English in every message", () => {
        expect(getPlaceholders(language)).toEqual(getPlaceholders("en"));
    });
});

it.each(LANGUAGES)("names every currency in %s", (language) => {
    expect(CURRENCY_CODES.filter((code) => getCurrencyName(code, language) === code)).toEqual([]);
});

it("has both _one and _other for every plural key", () => {
    const listStems = (suffix) =>
        listKeys("en")
            .filter((key) => key.endsWith(suffix))
            .map((key) => key.replace(suffix, ""));

    expect(listStems("_one")).toEqual(listStems("_other"));
});

it.each([
    ["en", 1, "1 entry"],
    ["en", 2, "2 entries"],
    ["ja", 1, "1件"],
    ["zh-Hant", 2, "2 筆紀錄"],
])("pluralizes in %s for count %d without Intl.PluralRules", (language, count, expectedText) => {
    expect(getTranslator(language)("common.entryCount", { count })).toBe(expectedText);
});

it.each(["<b>&</b>", "$t(common.add)", "$& $1", "{{date}}", "{{amount}}"])(
    "interpolates the user text %s unchanged",
    (name) => {
        const text = getTranslator("en")("chase.messages.late", { name, amount: "€1.00", date: "May 1" });

        expect(text).toContain(`€1.00 for “${name}” was expected on May 1.`);
    }
);
