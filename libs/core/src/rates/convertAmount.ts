import { createDecimal, type Decimal } from "../money";
import { BASE_CURRENCY, type RateSnapshot } from "./types";

/** Returns units of currency per EUR, or null if rates has no value for currency. */
export const getEuroRate = (currency: string, rates: RateSnapshot["rates"]): string | null =>
    currency === BASE_CURRENCY ? "1" : (rates[currency] ?? null);

/** Returns the unrounded value, or null if the currencies differ and rates lacks either of them. */
export const convertAmount = (
    amount: string,
    fromCurrency: string,
    toCurrency: string,
    rates: RateSnapshot["rates"]
): Decimal | null => {
    if (fromCurrency === toCurrency) {
        return createDecimal(amount);
    }
    const fromRate = getEuroRate(fromCurrency, rates);
    const toRate = getEuroRate(toCurrency, rates);
    if (fromRate === null || toRate === null) {
        return null;
    }
    // Scales both sides so that the divisor is an integer, for which BigNumber divides much faster.
    const [integerDigits, fractionDigits = ""] = fromRate.split(".");
    const dividend = createDecimal(`${amount}e${fractionDigits.length}`).times(toRate);
    // Division is the only inexact step, so it comes last.
    return dividend.dividedBy(integerDigits + fractionDigits);
};
