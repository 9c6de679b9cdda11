import { groupItems } from "../collections";
import type { Entry } from "../entries";
import { createDecimal, type Decimal, ZERO } from "../money";
import { compareStrings } from "../text";
import { convertEntry } from "./convertEntry";
import type { ConversionContext } from "./types";

export interface CurrencyAmount {
    currency: string;
    value: Decimal;
}

export interface Total {
    /** The unrounded sum in the reference currency. */
    value: Decimal;
    /** What value leaves out for lack of a rate: positive amounts, then negative ones, each by currency code. */
    unconverted: CurrencyAmount[];
}

const sumValues = (items: readonly { value: Decimal }[]): Decimal =>
    items.reduce((sum, { value }) => sum.plus(value), ZERO);

const sumByCurrency = (amounts: readonly CurrencyAmount[]): CurrencyAmount[] =>
    [...groupItems(amounts, ({ currency }) => currency)]
        .map(([currency, currencyAmounts]) => ({ currency, value: sumValues(currencyAmounts) }))
        .sort((left, right) => compareStrings(left.currency, right.currency));

/** Sums unsigned amounts. An entry without an amount counts as 0. */
export const sumEntries = (entries: readonly Entry[], context: ConversionContext): Total => {
    let value = ZERO;
    const unconverted: CurrencyAmount[] = [];
    for (const entry of entries) {
        const convertedValue = convertEntry(entry, context);
        if (convertedValue !== null) {
            value = value.plus(convertedValue);
        } else if (entry.amountMinor !== null) {
            unconverted.push({ currency: entry.currency, value: createDecimal(entry.amountMinor) });
        }
    }
    return { value, unconverted: sumByCurrency(unconverted) };
};

/** Keeps unconverted income and expenses apart, so that they cannot cancel each other out of the list. */
export const addTotals = (totals: readonly Total[]): Total => {
    const unconverted = totals.flatMap((total) => total.unconverted);
    return {
        value: sumValues(totals),
        unconverted: [
            ...sumByCurrency(unconverted.filter(({ value }) => !value.isNegative())),
            ...sumByCurrency(unconverted.filter(({ value }) => value.isNegative())),
        ],
    };
};

const negateTotal = (total: Total): Total => ({
    value: total.value.negated(),
    unconverted: total.unconverted.map(({ currency, value }) => ({ currency, value: value.negated() })),
});

/** Sums entries with expenses negative. */
export const sumNetEntries = (entries: readonly Entry[], context: ConversionContext): Total => {
    const income = entries.filter((entry) => entry.kind !== "expense");
    const expenses = entries.filter((entry) => entry.kind === "expense");
    return addTotals([sumEntries(income, context), negateTotal(sumEntries(expenses, context))]);
};
