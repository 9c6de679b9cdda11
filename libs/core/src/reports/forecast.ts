import { groupItems } from "../collections";
import { addDays, getMonth, getMonthRange, type IsoDate } from "../dates";
import { type Entry, filterIncome } from "../entries";
import type { Decimal } from "../money";
import { addTotals, type ConversionContext, sumEntries, sumNetEntries, type Total } from "../rates";

const FORECAST_DAY_COUNT = 90;
const DEFAULT_PAYMENT_TERM_DAYS = 30;

export interface Forecast {
    /** The running total at the end of each day, today first. */
    points: { date: IsoDate; value: Decimal }[];
    closingTotal: Total;
    /** The income whose date has passed, and which therefore falls on today. */
    pastDueValue: Decimal;
    entryCount: number;
}

/** Returns the date on which entry is expected to move cash, or null if the forecast does not apply it. */
const getCashDate = (entry: Entry, today: IsoDate): IsoDate | null => {
    if (entry.status === "awaiting" || entry.status === "in_progress") {
        return entry.expectedPayDate ?? addDays(entry.deadline ?? entry.earnedDate, DEFAULT_PAYMENT_TERM_DAYS);
    }
    return entry.kind === "expense" && entry.earnedDate > today ? entry.earnedDate : null;
};

export const computeForecast = (entries: readonly Entry[], today: IsoDate, context: ConversionContext): Forecast => {
    const receivedEntries = filterIncome(entries, "received", getMonthRange(getMonth(today)));
    const entriesByDate = groupItems(entries, (entry) => getCashDate(entry, today));
    const pastDueEntries = [...entriesByDate].flatMap(([date, dateEntries]) => (date < today ? dateEntries : []));
    const pastDueTotal = sumEntries(pastDueEntries, context);

    let runningTotal = addTotals([sumEntries(receivedEntries, context), pastDueTotal]);
    let entryCount = receivedEntries.length + pastDueEntries.length;
    const points: Forecast["points"] = [];
    for (let dayIndex = 0; dayIndex < FORECAST_DAY_COUNT; dayIndex += 1) {
        const date = addDays(today, dayIndex);
        const dateEntries = entriesByDate.get(date) ?? [];
        runningTotal = addTotals([runningTotal, sumNetEntries(dateEntries, context)]);
        entryCount += dateEntries.length;
        points.push({ date, value: runningTotal.value });
    }
    return { points, closingTotal: runningTotal, pastDueValue: pastDueTotal.value, entryCount };
};
