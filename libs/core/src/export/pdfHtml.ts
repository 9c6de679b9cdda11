import { Buffer } from "buffer";
import type { ChipsById } from "../chips";
import {
    applyEntrySign,
    type Entry,
    type EntryKind,
    type EntryStatus,
    getEntryChips,
    getSignedAmount,
} from "../entries";
import { type Decimal, formatMoney } from "../money";
import {
    type ConversionContext,
    convertEntry,
    getEntryRateDate,
    getRateState,
    type RateState,
    type Total,
} from "../rates";
import type { ExportTotals } from "./exportSelection";
import { PDF_STYLESHEET } from "./pdfStylesheet";

const TOTAL_NAMES = ["earned", "received", "expenses", "net"] as const;
const COLUMN_NAMES = ["date", "name", "status", "amount", "refAmount"] as const;

/** The translated text of the document. */
export interface PdfLabels {
    title: string;
    subtitle: string;
    totals: Record<(typeof TOTAL_NAMES)[number], string>;
    totalsNote: string;
    columns: Record<(typeof COLUMN_NAMES)[number], string>;
    states: Record<EntryKind | EntryStatus | RateState, string>;
    notConverted: string;
    noRate: string;
    noValue: string;
    receipts: string;
    rateCredit: string;
}

export interface PdfContext {
    conversion: ConversionContext;
    chipsById: ChipsById;
    locale: string;
    labels: PdfLabels;
}

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Every text passes through this function, which escapes it. */
const renderText = (tagName: string, text: string, ...details: (string | null)[]): string => {
    const detailHtml = details.map((detail) => (detail ? `<small>${escapeHtml(detail)}</small>` : "")).join("");
    return `<${tagName}>${escapeHtml(text)}${detailHtml}</${tagName}>`;
};

const renderTotal = (label: string, total: Total, { conversion, locale, labels }: PdfContext): string => {
    const amounts = total.unconverted.map(({ value, currency }) => formatMoney(value, currency, locale));
    const details = amounts.length === 0 ? [] : [labels.notConverted, ...amounts];
    const amount = formatMoney(total.value, conversion.refCurrency, locale);
    return `<div>${renderText("dt", label)}${renderText("dd", amount, ...details)}</div>`;
};

const renderReferenceCell = (
    entry: Entry,
    value: Decimal | null,
    { conversion, locale, labels }: PdfContext
): string => {
    if (value === null) {
        return renderText("td", entry.amountMinor === null ? "" : labels.noRate);
    }
    const rateDate = getEntryRateDate(entry, conversion);
    return renderText(
        "td",
        formatMoney(applyEntrySign(entry, value), conversion.refCurrency, locale),
        rateDate && `${labels.states[getRateState(entry)]} ${rateDate}`
    );
};

export const renderPdfRow = (entry: Entry, context: PdfContext): string => {
    const { chipsById, conversion, locale, labels } = context;
    const amount = getSignedAmount(entry);
    const chipLabels = getEntryChips(entry, chipsById).map((chip) => chip.label);
    const cells = [
        renderText("td", entry.earnedDate),
        renderText("td", entry.name, chipLabels.join(" · "), entry.notes),
        renderText("td", labels.states[entry.status ?? entry.kind], entry.paidDate),
        renderText("td", amount === null ? labels.noValue : formatMoney(amount, entry.currency, locale)),
        renderReferenceCell(entry, convertEntry(entry, conversion), context),
    ];
    return `<tr>${cells.join("")}</tr>`;
};

/** iOS prints only images that are embedded as data URIs. */
export const renderPdfReceipt = (entry: Entry, jpeg: Uint8Array): string => {
    const dataUri = `data:image/jpeg;base64,${Buffer.from(jpeg).toString("base64")}`;
    return `<figure>${renderText("figcaption", entry.name, entry.earnedDate)}<img alt="" src="${dataUri}"></figure>`;
};

/** rowsHtml is output of renderPdfRow, and receiptsHtml is output of renderPdfReceipt. */
export const renderPdfDocument = (
    totals: ExportTotals,
    rowsHtml: string,
    receiptsHtml: string,
    context: PdfContext
): string => {
    const { labels, locale } = context;
    return `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}">
<head><meta charset="utf-8">${renderText("title", labels.title)}<style>${PDF_STYLESHEET}</style></head>
<body>
${renderText("h1", labels.title, labels.subtitle)}
<dl>${TOTAL_NAMES.map((name) => renderTotal(labels.totals[name], totals[name], context)).join("")}</dl>
${renderText("p", "", labels.totalsNote, labels.rateCredit)}
<table>
<thead><tr>${COLUMN_NAMES.map((name) => renderText("th", labels.columns[name])).join("")}</tr></thead>
<tbody>${rowsHtml}</tbody>
</table>
${receiptsHtml && renderText("h2", labels.receipts) + receiptsHtml}
</body>
</html>`;
};
