import { groupItems } from "../collections";
import { getMonth, type IsoMonth } from "../dates";
import { type Entry, getIncomeDate, type IncomeBasis } from "../entries";
import type { Decimal } from "../money";
import { addTotals, type ConversionContext, sumNetEntries, type Total } from "../rates";

export interface MonthlyNet {
    months: { month: IsoMonth; value: Decimal }[];
    total: Total;
    entryCount: number;
}

/** Returns income under basis minus expenses for each of months, empty months included. */
export const computeMonthlyNet = (
    entries: readonly Entry[],
    months: readonly IsoMonth[],
    basis: IncomeBasis,
    context: ConversionContext
): MonthlyNet => {
    const entriesByMonth = groupItems(entries, (entry) => {
        const date = entry.kind === "expense" ? entry.earnedDate : getIncomeDate(entry, basis);
        return date === null ? null : getMonth(date);
    });
    const monthTotals = months.map((month) => ({ month, ...sumNetEntries(entriesByMonth.get(month) ?? [], context) }));
    return {
        months: monthTotals,
        total: addTotals(monthTotals),
        entryCount: months.reduce((count, month) => count + (entriesByMonth.get(month)?.length ?? 0), 0),
    };
};
