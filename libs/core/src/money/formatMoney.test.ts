import { CURRENCY_CODES } from "./currencies";
import { createDecimal } from "./decimal";
import { formatCompactNumber, formatMoney } from "./formatMoney";

it.each([
    ["92.585", "EUR", "€92.59"],
    ["15573.5", "JPY", "¥15,574"],
    ["8000", "TWD", "NT$8,000.00"],
    ["1", "KWD", "KWD\u00a01.00"],
    ["-129", "EUR", "−€129.00"],
    ["-0.001", "EUR", "€0.00"],
    ["12345678901234567.89", "IDR", "IDR 12345678901234567.89"],
])("formats %s %s as %s", (value, currency, expectedText) => {
    expect(formatMoney(createDecimal(value), currency, "en-US")).toBe(expectedText);
});

it.each(["en-US", "en-CA", "en-AU", "en-SG", "ja-JP", "zh-Hans-CN", "zh-Hant-TW", "zh-Hant-HK"])(
    "gives every currency its own symbol in %s",
    (locale) => {
        const symbols = CURRENCY_CODES.map((code) =>
            formatMoney(createDecimal(1), code, locale).normalize("NFKC").replace(/[\d.]/g, "")
        );

        expect(new Set(symbols).size).toBe(CURRENCY_CODES.length);
    }
);

it.each([
    [1500, "en", "1.5k"],
    [-500, "en", "−500"],
    [200_000, "ja", "20万"],
    [3e8, "zh-Hans", "3亿"],
])("abbreviates %d in %s as %s", (value, language, expectedText) => {
    expect(formatCompactNumber(value, language, language)).toBe(expectedText);
});
