import { getDecimalPlaces, MAX_DECIMAL_PLACES } from "./currencies";
import { createDecimal } from "./decimal";

export type AmountError = "required" | "invalidFormat" | "notPositive" | "tooManyDecimals" | "tooLarge";

export const MAX_INTEGER_DIGITS = 12;

const CURRENCY_SYMBOLS = "[A-Z]{0,2}[$¥£]|[\\u20A0-\\u20BF฿円元圓圆块塊원]|RMB|RM|Rp\\.?|Rs\\.?|Fr\\.?|kr\\.?|zł|Kč|Ft";

/** Groups of three digits, or the Indian 12,34,567, with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Applies NFKC to full-width forms only, since it would also turn "10²" into "102". */
const normalizeMarks = (text: string): string =>
    text
        .replace(/[\uFF00-\uFFEF]/g, (character) => character.normalize("NFKC"))
        .replace(/。/g, ".")
        .replace(/、/g, ",")
        .replace(/’/g, "'")
        .replace(/[−–ー]/g, "-")
        .replace(/\s+/g, " ")
        .replace(/ ?([.,-]) ?/g, "$1")
        .trim();

const removeCurrencySymbol = (text: string, currency: string): string => {
    const symbol = `(?:${currency}|${CURRENCY_SYMBOLS})`;
    // The lookahead keeps the multiplier of "5k$" or "2M$", so that the text is rejected.
    return text.replace(new RegExp(`^${symbol} ?| ?(?![KMB][$¥£])${symbol}$`, "gi"), "");
};

/** Returns null if text is not a number with valid grouping. */
const splitNumber = (text: string, decimalSeparator: string): { integer: string; fraction: string } | null => {
    const hasOneDecimalSeparator = text.split(decimalSeparator).length === 2;
    if (GROUPED_INTEGER_PATTERN.test(text) && !hasOneDecimalSeparator) {
        return { integer: text.replace(/\D/g, ""), fraction: "" };
    }
    const [, integer = text, mark = ".", fraction = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
    const isValidInteger = /^\d*$/.test(integer) || (GROUPED_INTEGER_PATTERN.test(integer) && !integer.includes(mark));
    return isValidInteger && /\d/.test(text) ? { integer: integer.replace(/\D/g, ""), fraction } : null;
};

/**
 * Parses typed text into a decimal string without grouping or trailing zeros.
 * decimalSeparator is the device's, and decides only the ambiguous case of one separator before three digits.
 */
export const parseAmountInput = (
    text: string,
    currency: string,
    decimalSeparator: string
): { amount: string } | { error: AmountError } => {
    const normalizedText = normalizeMarks(text);
    if (normalizedText === "") {
        return { error: "required" };
    }
    const unsignedText = normalizedText.replace(/^(\D*)-/, "$1");
    const parts = splitNumber(removeCurrencySymbol(unsignedText, currency), decimalSeparator);
    if (parts === null) {
        return { error: "invalidFormat" };
    }
    const value = createDecimal(`0${parts.integer}.${parts.fraction}0`);
    if (unsignedText !== normalizedText || value.isZero()) {
        return { error: "notPositive" };
    }
    if (parts.fraction.length > MAX_DECIMAL_PLACES || value.decimalPlaces() > getDecimalPlaces(currency)) {
        return { error: "tooManyDecimals" };
    }
    if (value.gte(10 ** MAX_INTEGER_DIGITS)) {
        return { error: "tooLarge" };
    }
    return { amount: value.toFixed() };
};
