import {
    type DateFormat,
    type Decimal,
    formatDate,
    formatMoney,
    formatNumber,
    formatRate,
    formatTimestamp,
    getYear,
    type IsoDate,
    type IsoTimestamp,
    type RateQuote,
} from "@gigtally/core";
import { selectFormatLocale, selectRefCurrency, selectTimeZone, selectToday } from "@gigtally/redux";
import { useAppSelector } from "./store";

interface Formatters {
    /** currency defaults to the reference currency. */
    formatMoney(value: Decimal, currency?: string): string;
    formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
    formatQuote(quote: RateQuote): string;
    formatDate(date: IsoDate, format?: DateFormat): string;
    /** Omits the year if it is the current one. */
    formatShortDate(date: IsoDate): string;
    formatTimestamp(timestamp: IsoTimestamp): string;
}

/** Returns core's formatters, bound to the app's language and the device's region and time zone. */
export const useFormatters = (): Formatters => {
    const locale = useAppSelector(selectFormatLocale);
    const timeZone = useAppSelector(selectTimeZone);
    const refCurrency = useAppSelector(selectRefCurrency);
    const today = useAppSelector(selectToday);
    return {
        formatMoney: (value, currency = refCurrency) => formatMoney(value, currency, locale),
        formatNumber: (value, options) => formatNumber(value, locale, options),
        formatQuote: (quote) => `1 ${quote.baseCurrency} = ${formatRate(quote.rate, locale)} ${quote.quoteCurrency}`,
        formatDate: (date, format) => formatDate(date, locale, format),
        formatShortDate: (date) => formatDate(date, locale, getYear(date) === getYear(today) ? "monthDay" : "full"),
        formatTimestamp: (timestamp) => formatTimestamp(timestamp, locale, timeZone),
    };
};
