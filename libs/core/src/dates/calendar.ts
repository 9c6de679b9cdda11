import { DateTime, IANAZone } from "luxon";
import { memoizeResults } from "../collections";
import type { DateRange, IsoDate, IsoMonth, IsoTimestamp } from "./types";

const parseDate = (date: IsoDate | IsoMonth): DateTime => DateTime.fromISO(date, { zone: "utc" });

const serializeDate = (dateTime: DateTime): IsoDate => {
    const date = dateTime.toISODate();
    if (date === null) {
        throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
    }
    return date;
};

export const isSupportedTimeZone = (timeZone: string): boolean => IANAZone.create(timeZone).isValid;

/** Returns the calendar date of timestamp in timeZone, an IANA zone name. */
export const getLocalDate = (timestamp: IsoTimestamp, timeZone: string): IsoDate =>
    serializeDate(DateTime.fromISO(timestamp, { zone: timeZone }));

export const addDays = memoizeResults((date: IsoDate, dayCount: number): IsoDate =>
    serializeDate(parseDate(date).plus({ days: dayCount }))
);

/** Returns a negative count if endDate is before startDate. */
export const countDaysBetween = (startDate: IsoDate, endDate: IsoDate): number =>
    parseDate(endDate).diff(parseDate(startDate), "days").days;

export const getMonth = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const getYear = (date: IsoDate | IsoMonth): number => Number(date.slice(0, 4));

export const addMonths = (month: IsoMonth, monthCount: number): IsoMonth =>
    getMonth(serializeDate(parseDate(month).plus({ months: monthCount })));

export const getMonthRange = (month: IsoMonth): DateRange => ({
    startDate: `${month}-01`,
    endDate: serializeDate(parseDate(month).endOf("month")),
});

export const getYearRange = (year: number): DateRange => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

/** Returns false if date is null. */
export const isInRange = (date: IsoDate | null, range: DateRange): boolean =>
    date !== null && date >= range.startDate && date <= range.endDate;
