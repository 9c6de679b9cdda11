import fc from "fast-check";
import { parseAmountInput } from "./parseAmountInput";

it.each([
    ["14,99", "EUR", ".", "14.99"],
    ["1.234,56", "EUR", ".", "1234.56"],
    ["１２，０００", "JPY", ".", "12000"],
    ["7.50", "EUR", ",", "7.5"],
    ["2,500", "USD", ".", "2500"],
    ["2.500", "EUR", ",", "2500"],
    ["1.200.000", "EUR", ".", "1200000"],
    ["9\u202f876,50 €", "EUR", ",", "9876.5"],
    ["1’234.50", "CHF", ".", "1234.5"],
    ["12,34,567", "INR", ".", "1234567"],
    ["￥３、０００", "JPY", ".", "3000"],
    ["8。25元", "CNY", ".", "8.25"],
    ["usd 40", "USD", ".", "40"],
    ["HK$ 90", "HKD", ".", "90"],
    ["1, 200", "USD", ".", "1200"],
    ["007", "USD", ".", "7"],
    ["500.00", "JPY", ".", "500"],
])("parses %j in %s with separator %j as %s", (text, currency, decimalSeparator, amount) => {
    expect(parseAmountInput(text, currency, decimalSeparator)).toEqual({ amount });
});

it.each([
    ["　", "USD", "required"],
    ["0.00", "USD", "notPositive"],
    ["−$20", "USD", "notPositive"],
    ["$-20", "USD", "notPositive"],
    ["2.500", "USD", "tooManyDecimals"],
    ["0,125", "USD", "tooManyDecimals"],
    ["99.5", "JPY", "tooManyDecimals"],
    ["1,000,000,000,000", "USD", "tooLarge"],
    ["12 50", "USD", "invalidFormat"],
    ["1.2.3", "USD", "invalidFormat"],
    ["5k", "USD", "invalidFormat"],
    ["5k$", "USD", "invalidFormat"],
    ["2万円", "JPY", "invalidFormat"],
    ["2e5", "USD", "invalidFormat"],
    ["10-20", "USD", "invalidFormat"],
    ["$", "USD", "invalidFormat"],
    [".", "USD", "invalidFormat"],
])("rejects %j in %s as %s", (text, currency, error) => {
    expect(parseAmountInput(text, currency, ".")).toEqual({ error });
});

it("parses any locale's two-decimal formatting on any device", () => {
    const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN");
    const property = fc.property(
        fc.integer({ min: 1, max: 1e14 - 1 }),
        locales,
        fc.constantFrom(".", ","),
        (cents, locale, separator) => {
            const text = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });

            expect(parseAmountInput(text, "EUR", separator)).toEqual({ amount: String(cents / 100) });
        }
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
});
