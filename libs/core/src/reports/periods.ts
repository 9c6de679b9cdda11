import {
    addMonths,
    type DateRange,
    getMonth,
    getMonthRange,
    getYear,
    getYearRange,
    type IsoDate,
    type IsoMonth,
} from "../dates";
import type { Entry } from "../entries";

const CHART_MONTH_COUNT = 12;

/** A number is a calendar year. */
export type ReportPeriod = "thisMonth" | "last12Months" | number;

/** Returns the relative periods, then each year with an earned or paid date, newest first. */
export const listReportPeriods = (entries: readonly Entry[]): ReportPeriod[] => {
    const years = new Set<number>();
    for (const { earnedDate, paidDate } of entries) {
        years.add(getYear(earnedDate)).add(getYear(paidDate ?? earnedDate));
    }
    return ["thisMonth", "last12Months", ...[...years].sort((left, right) => right - left)];
};

export const getPeriodRange = (period: ReportPeriod, today: IsoDate): DateRange => {
    if (typeof period === "number") {
        return getYearRange(period);
    }
    const lastMonth = getMonth(today);
    const firstMonth = period === "thisMonth" ? lastMonth : addMonths(lastMonth, 1 - CHART_MONTH_COUNT);
    return { startDate: getMonthRange(firstMonth).startDate, endDate: getMonthRange(lastMonth).endDate };
};

/** Returns the 12 months that end with the last month of period. */
export const getChartMonths = (period: ReportPeriod, today: IsoDate): IsoMonth[] => {
    const lastMonth = getMonth(getPeriodRange(period, today).endDate);
    return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addMonths(lastMonth, index + 1 - CHART_MONTH_COUNT));
};
