import Papa from "papaparse";
import type { Attachment } from "../attachments";
import type { ChipsById } from "../chips";
import { applyEntrySign, type Entry } from "../entries";
import { roundAmount } from "../money";
import { type ConversionContext, convertEntry, getEntryRateDate } from "../rates";
import { getExportedReceiptPath } from "./exportSelection";

const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAK = "\r\n";

const CSV_COLUMNS = [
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
    "receiptFiles",
    "platform",
    "incomeType",
    "expenseCategory",
    "refCurrency",
    "refAmount",
    "rateDate",
    "netRefAmount",
] as const;

type CsvRow = Record<(typeof CSV_COLUMNS)[number], string | boolean | null>;

/** The start of the file. The rows of formatCsvRows follow it. */
export const CSV_HEADER = BYTE_ORDER_MARK + CSV_COLUMNS.join(",") + LINE_BREAK;

export interface CsvContext {
    conversion: ConversionContext;
    chipsById: ChipsById;
    attachmentsByEntryId: ReadonlyMap<string, readonly Attachment[]>;
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
const escapeFormula = (text: string): string => (/^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text);

/** Spreadsheets can also split an unquoted field at a semicolon or a tab. */
const hasOtherDelimiter = (value: unknown): boolean => typeof value === "string" && /[;\t]/.test(value);

const buildCsvRow = (entry: Entry, { conversion, chipsById, attachmentsByEntryId }: CsvContext): CsvRow => {
    const getChipLabel = (chipId: string | null): string => escapeFormula(chipsById[chipId ?? ""]?.label ?? "");
    const { refCurrency } = conversion;
    const value = convertEntry(entry, conversion);
    const attachments = attachmentsByEntryId.get(entry.id) ?? [];
    return {
        ...entry,
        name: escapeFormula(entry.name),
        notes: escapeFormula(entry.notes),
        receiptFiles: attachments.map((attachment) => getExportedReceiptPath(entry, attachment)).join(";"),
        platform: getChipLabel(entry.platformId),
        incomeType: getChipLabel(entry.typeId),
        expenseCategory: getChipLabel(entry.categoryId),
        refCurrency,
        refAmount: value === null ? null : roundAmount(value, refCurrency),
        rateDate: value === null ? null : getEntryRateDate(entry, conversion),
        netRefAmount:
            value === null || entry.status === "pitched"
                ? null
                : roundAmount(applyEntrySign(entry, value), refCurrency),
    };
};

/** Returns one RFC 4180 line, with its line break, for each of entries, which must not be empty. */
export const formatCsvRows = (entries: readonly Entry[], context: CsvContext): string => {
    const rows = entries.map((entry) => buildCsvRow(entry, context));
    return (
        Papa.unparse(rows, {
            columns: [...CSV_COLUMNS],
            header: false,
            newline: LINE_BREAK,
            quotes: hasOtherDelimiter,
        }) + LINE_BREAK
    );
};
