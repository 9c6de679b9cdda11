import { memoizeResults } from "../collections";
import type { Language } from "../settings";
import { getDecimalPlaces } from "./currencies";
import type { Decimal } from "./decimal";
import { roundAmount } from "./roundAmount";

/** Intl.NumberFormat on Hermes takes a double, which holds this many decimal digits exactly. */
const MAX_DOUBLE_DIGITS = 15;
const RATE_SIGNIFICANT_DIGITS = 7;
const MINUS_SIGN = "−";

/** The constructor is slow on Hermes. */
const getNumberFormat = memoizeResults(
    (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options)
);

export const formatNumber = (value: number, locale: string, options: Intl.NumberFormatOptions = {}): string =>
    getNumberFormat(locale, options).format(value);

export const formatMoney = (value: Decimal, currency: string, locale: string): string => {
    const roundedAmount = roundAmount(value, currency);
    const sign = roundedAmount.startsWith("-") ? MINUS_SIGN : "";
    const magnitude = roundedAmount.replace("-", "");
    if (magnitude.replace(".", "").length > MAX_DOUBLE_DIGITS) {
        return `${sign}${currency} ${magnitude}`;
    }
    const decimalPlaces = getDecimalPlaces(currency);
    const formattedMagnitude = formatNumber(Number(magnitude), locale, {
        style: "currency",
        currency,
        minimumFractionDigits: decimalPlaces,
        maximumFractionDigits: decimalPlaces,
    });
    return sign + formattedMagnitude;
};

export const formatRate = (rate: Decimal, locale: string): string => {
    const roundedRate = rate.toSignificantDigits(RATE_SIGNIFICANT_DIGITS);
    return formatNumber(roundedRate.toNumber(), locale, { maximumFractionDigits: roundedRate.decimalPlaces() });
};

const COMPACT_UNITS: Record<Language, Record<string, number>> = {
    en: { T: 1e12, B: 1e9, M: 1e6, k: 1e3 },
    ja: { 兆: 1e12, 億: 1e8, 万: 1e4 },
    "zh-Hans": { 万亿: 1e12, 亿: 1e8, 万: 1e4 },
    "zh-Hant": { 兆: 1e12, 億: 1e8, 萬: 1e4 },
};

/** Abbreviates a chart tick: "1.5k", "20万". Hermes on iOS ignores Intl's compact notation. */
export const formatCompactNumber = (value: number, language: Language, locale: string): string => {
    const magnitude = Math.abs(value);
    const [suffix, unit] = Object.entries(COMPACT_UNITS[language]).find(([, unitValue]) => magnitude >= unitValue) ?? [
        "",
        1,
    ];
    return (value < 0 ? MINUS_SIGN : "") + formatNumber(magnitude / unit, locale) + suffix;
};
