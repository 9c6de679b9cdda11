import { buildContext, buildEntry, buildSnapshot } from "@gigtally/test/builders";
import fc from "fast-check";
import { roundAmount } from "../money";
import { convertAmount } from "./convertAmount";
import { sumEntries, sumNetEntries } from "./totals";

const TIE_RATES = { CNY: "7.6306", CHF: "0.9453" };

const listUnconverted = (total) => total.unconverted.map(({ currency, value }) => `${currency} ${value.toFixed()}`);

it("rounds an exact tie up", () => {
    expect(roundAmount(convertAmount("381.53", "CNY", "CHF", TIE_RATES), "CHF")).toBe("47.27");
});

it("rounds up a sum of inexact quotients that is an exact tie", () => {
    const entries = ["1.00", "100.00", "280.53"].map((amountMinor) => buildEntry({ amountMinor, currency: "CNY" }));
    const context = buildContext({ refCurrency: "CHF", latestSnapshot: buildSnapshot({ rates: TIE_RATES }) });

    expect(roundAmount(sumEntries(entries, context).value, "CHF")).toBe("47.27");
});

it("counts a null amount as 0", () => {
    expect(sumEntries([buildEntry(), buildEntry({ amountMinor: null })], buildContext()).value.toFixed()).toBe("100");
});

it("lists unconverted amounts by currency", () => {
    const entries = ["USD", "JPY", "USD", "EUR"].map((currency) => buildEntry({ currency }));

    expect(listUnconverted(sumEntries(entries, buildContext()))).toEqual(["JPY 100", "USD 200"]);
});

it("does not cancel unconverted income against an unconverted expense", () => {
    const entries = ["expense", "income"].map((kind) => buildEntry({ kind, currency: "USD" }));

    expect(listUnconverted(sumNetEntries(entries, buildContext()))).toEqual(["USD 100", "USD -100"]);
});

describe("against exact BigInt arithmetic", () => {
    const RATE_DECIMALS = 5;
    const formatScaled = (value, decimals) =>
        decimals === 0
            ? String(value)
            : String(value)
                  .padStart(decimals + 1, "0")
                  .replace(new RegExp(`\\d{${decimals}}$`), ".$&");
    // Round rates make exact ties frequent.
    const scaledRate = fc.oneof(
        fc.bigInt(50_000n, 2_000_000_000n),
        fc.constantFrom(80_000n, 120_000n, 300_000n, 600_000n)
    );
    const currency = fc.constantFrom("EUR", "USD", "CHF", "JPY");
    const amount = fc.record({ currency, cents: fc.oneof(fc.bigInt(1n, 1000n), fc.bigInt(1n, 10n ** 14n - 1n)) });
    const scaledRates = fc.record({ EUR: fc.constant(100_000n), USD: scaledRate, CHF: scaledRate, JPY: scaledRate });

    const computeExactTotal = (amounts, refCurrency, rates) => {
        const decimals = refCurrency === "JPY" ? 0 : 2;
        const denominator = 100n * rates.EUR * rates.USD * rates.CHF * rates.JPY;
        const numerator = amounts.reduce(
            (sum, { cents, currency: code }) => sum + (cents * rates[refCurrency] * denominator) / (100n * rates[code]),
            0n
        );
        return formatScaled((2n * numerator * 10n ** BigInt(decimals) + denominator) / (2n * denominator), decimals);
    };

    it.each([1, 30])("totals up to %d amounts to the cent", (maxLength) => {
        const property = fc.property(
            fc.array(amount, { minLength: 1, maxLength }),
            currency,
            scaledRates,
            (amounts, refCurrency, exactRates) => {
                const rates = Object.fromEntries(
                    Object.entries(exactRates).map(([code, rate]) => [code, formatScaled(rate, RATE_DECIMALS)])
                );
                const entries = amounts.map((item) =>
                    buildEntry({ currency: item.currency, amountMinor: formatScaled(item.cents, 2) })
                );

                const total = sumEntries(
                    entries,
                    buildContext({ refCurrency, latestSnapshot: buildSnapshot({ rates }) })
                );

                expect(roundAmount(total.value, refCurrency)).toBe(computeExactTotal(amounts, refCurrency, exactRates));
            }
        );

        fc.assert(property, { seed: 1, numRuns: 1500 });
    });
});
