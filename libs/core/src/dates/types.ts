/** A local calendar date, "2024-05-10". Compared as a string. */
export type IsoDate = string;

/** A calendar month, "2024-05". */
export type IsoMonth = string;

/** A UTC instant as written by Date.toISOString, "2024-05-10T16:05:00.000Z". Compared as a string. */
export type IsoTimestamp = string;

/** Includes both startDate and endDate. */
export interface DateRange {
    startDate: IsoDate;
    endDate: IsoDate;
}
