import { getDecimalPlaces } from "./currencies";
import type { Decimal } from "./decimal";

/** Rounding to this many places first removes the error of inexact quotients, which could otherwise decide a tie. */
const EXACT_DECIMAL_PLACES = 20;

/** Rounds value half-up to the decimal places of currency: "92.59", "15574". */
export const roundAmount = (value: Decimal, currency: string): string => {
    const decimalPlaces = getDecimalPlaces(currency);
    // toFixed alone would write -0.001 as "-0.00".
    return value.toDecimalPlaces(EXACT_DECIMAL_PLACES).toDecimalPlaces(decimalPlaces).toFixed(decimalPlaces);
};
