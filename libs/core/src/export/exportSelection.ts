import type { Attachment } from "../attachments";
import { type DateRange, isInRange, type IsoDate } from "../dates";
import { type Entry, filterExpenses, filterIncome, type IncomeBasis } from "../entries";
import { type ConversionContext, sumEntries, sumNetEntries, type Total } from "../rates";
import { compareByCreation } from "../records";
import { compareStrings } from "../text";

export const EXPORT_FORMATS = ["csv", "pdf"] as const;

export interface ExportSelection {
    range: DateRange;
    /** "earned" selects by earnedDate, and "received" by paidDate. Expenses go by their one date. */
    basis: IncomeBasis;
}

export interface ExportOptions extends ExportSelection {
    format: (typeof EXPORT_FORMATS)[number];
    includeReceipts: boolean;
}

export type ExportTotals = Record<"earned" | "received" | "expenses" | "net", Total>;

const getExportDate = (entry: Entry, basis: IncomeBasis): IsoDate | null =>
    basis === "earned" || entry.kind === "expense" ? entry.earnedDate : entry.paidDate;

export const filterExportEntries = (entries: readonly Entry[], { range, basis }: ExportSelection): Entry[] =>
    entries.filter((entry) => isInRange(getExportDate(entry, basis), range));

/** Orders entries by the date that selected them, oldest first. */
export const sortExportEntries = (entries: readonly Entry[], basis: IncomeBasis): Entry[] =>
    [...entries].sort(
        (left, right) =>
            compareStrings(getExportDate(left, basis) ?? "", getExportDate(right, basis) ?? "") ||
            compareByCreation(left, right)
    );

/** Totals the whole ledger over range, so earned and received agree with the charts. basis decides the net. */
export const computeExportTotals = (
    allEntries: readonly Entry[],
    { range, basis }: ExportSelection,
    context: ConversionContext
): ExportTotals => {
    const income = {
        earned: filterIncome(allEntries, "earned", range),
        received: filterIncome(allEntries, "received", range),
    };
    const expenses = filterExpenses(allEntries, range);
    return {
        earned: sumEntries(income.earned, context),
        received: sumEntries(income.received, context),
        expenses: sumEntries(expenses, context),
        net: sumNetEntries([...income[basis], ...expenses], context),
    };
};

/** Returns the path of a receipt inside the zip, which the receiptFiles column also lists. */
export const getExportedReceiptPath = (entry: Entry, attachment: Attachment): string =>
    `receipts/${entry.earnedDate}_${attachment.id}.jpg`;
