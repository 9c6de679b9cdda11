import Papa from "papaparse";
import type { Attachment } from "../attachments";
import type { ChipsById } from "../chips";
import { applyEntrySign, type Entry } from "../entries";
import { roundAmount } from "../money";
import { type ConversionContext, convertEntry, getEntryRateDate } from "../rates";
import { getExportedReceiptPath } from "./exportSelection";

const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";

const ENTRY_COLUMNS = [
    "id",
    "kind",
    "name",
    "autoNamed",
    "amountMinor",
    "currency",
    "rateMode",
    "fixedRate",
    "fixedRateDate",
    "status",
    "platformId",
    "typeId",
    "categoryId",
    "earnedDate",
    "deadline",
    "expectedPayDate",
    "paidDate",
    "notes",
    "createdAt",
    "updatedAt",
    "deleted",
] as const;

const DERIVED_COLUMNS = [
    "receiptFiles",
    "platform",
    "incomeType",
    "expenseCategory",
    "refCurrency",
    "refAmount",
    "rateDate",
    "netRefAmount",
] as const;

type CsvValue = string | boolean | null;

/** The start of the file. The rows of formatCsvRows follow it. */
export const CSV_HEADER = BYTE_ORDER_MARK + [...ENTRY_COLUMNS, ...DERIVED_COLUMNS].join(",") + LINE_BREAK;

export interface CsvContext {
    conversion: ConversionContext;
    chipsById: ChipsById;
    attachmentsByEntryId: ReadonlyMap<string, readonly Attachment[]>;
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
const escapeFormula = (text: string): string => (/^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text);

const getDerivedValues = (
    entry: Entry,
    { conversion, chipsById, attachmentsByEntryId }: CsvContext
): Record<(typeof DERIVED_COLUMNS)[number], CsvValue> => {
    const getChipLabel = (chipId: string | null): string => escapeFormula(chipsById[chipId ?? ""]?.label ?? "");
    const { refCurrency } = conversion;
    const value = convertEntry(entry, conversion);
    const signedAmount = value && roundAmount(applyEntrySign(entry, value), refCurrency);
    const attachments = attachmentsByEntryId.get(entry.id) ?? [];
    return {
        receiptFiles: attachments.map((attachment) => getExportedReceiptPath(entry, attachment)).join(";"),
        platform: getChipLabel(entry.platformId),
        incomeType: getChipLabel(entry.typeId),
        expenseCategory: getChipLabel(entry.categoryId),
        refCurrency,
        refAmount: signedAmount && signedAmount.replace("-", ""),
        rateDate: value && getEntryRateDate(entry, conversion),
        netRefAmount: entry.status === "pitched" ? null : signedAmount,
    };
};

const buildCsvRow = (entry: Entry, context: CsvContext): CsvValue[] => {
    const derivedValues = getDerivedValues(entry, context);
    const entryValues = ENTRY_COLUMNS.map((column) =>
        column === "name" || column === "notes" ? escapeFormula(entry[column]) : entry[column]
    );
    return entryValues.concat(DERIVED_COLUMNS.map((column) => derivedValues[column]));
};

/** Returns one RFC 4180 line, with its line break, for each of entries, which must not be empty. */
export const formatCsvRows = (entries: readonly Entry[], context: CsvContext): string => {
    const rows = entries.map((entry) => buildCsvRow(entry, context));
    // Quotes every value, because a spreadsheet can also split an unquoted one at a semicolon or a tab.
    return Papa.unparse(rows, { quotes: true, newline: LINE_BREAK }) + LINE_BREAK;
};
