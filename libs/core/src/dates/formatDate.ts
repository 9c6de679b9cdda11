import { DateTime, type DateTimeFormatOptions } from "luxon";
import { memoizeResults } from "../collections";
import type { IsoDate, IsoMonth, IsoTimestamp } from "./types";

const DATE_FORMATS = {
    full: { year: "numeric", month: "short", day: "numeric" },
    monthDay: { month: "short", day: "numeric" },
    yearMonth: { year: "numeric", month: "short" },
    month: { month: "short" },
} satisfies Record<string, DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/** Some regions default to another calendar, while the date picker and stored dates are Gregorian. */
const OUTPUT_CALENDAR = "gregory";

export const formatDate = memoizeResults(
    (date: IsoDate | IsoMonth, locale: string, format: DateFormat = "full"): string =>
        DateTime.fromISO(date, { zone: "utc", locale, outputCalendar: OUTPUT_CALENDAR }).toLocaleString(
            DATE_FORMATS[format]
        )
);

export const formatTimestamp = (timestamp: IsoTimestamp, locale: string, timeZone: string): string =>
    DateTime.fromISO(timestamp, { zone: timeZone, locale, outputCalendar: OUTPUT_CALENDAR }).toLocaleString(
        DateTime.DATETIME_MED
    );
