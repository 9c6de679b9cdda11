import {
    computeExportTotals,
    type ExportSelection,
    formatDate,
    type PdfContext,
    type PdfLabels,
    renderPdfDocument,
    renderPdfReceipt,
    renderPdfRow,
} from "@gigtally/core";
import { getTranslator } from "@gigtally/translations";
import { selectChipsById } from "../chips/selectors";
import { selectFormatLocale } from "../device/selectors";
import { selectEntries } from "../entries/selectors";
import { selectConversionContext } from "../rates/selectors";
import { selectLanguage, selectRefCurrency } from "../settings/selectors";
import type { RootState } from "../types";
import { type ExportJob, formatEntriesInBatches } from "./exportJob";

/** The printer holds the whole document in memory, so receipts are scaled down. */
const PDF_RECEIPT_PIXELS = 1000;

const getPdfLabels = (state: RootState, { range, basis }: ExportSelection): PdfLabels => {
    const t = getTranslator(selectLanguage(state));
    const locale = selectFormatLocale(state);
    const rangeText = `${formatDate(range.startDate, locale)} – ${formatDate(range.endDate, locale)}`;
    return {
        title: t("pdf.title"),
        subtitle: `${rangeText} · ${t(`export.bases.${basis}`)}`,
        totals: { ...t("bases", { returnObjects: true }), expenses: t("pdf.expenses"), net: t(`pdf.net.${basis}`) },
        totalsNote: t("pdf.totalsNote"),
        columns: {
            date: t("fields.date"),
            name: t("fields.name"),
            status: t("fields.status"),
            amount: t("fields.amount"),
            refAmount: t("pdf.refAmount", { currency: selectRefCurrency(state) }),
        },
        states: {
            ...t("kinds", { returnObjects: true }),
            ...t("statuses", { returnObjects: true }),
            ...t("rates.states", { returnObjects: true }),
        },
        notConverted: t("pdf.notConverted"),
        noRate: t("rates.noRate"),
        noValue: t("entry.noValue"),
        receipts: t("receipts.title"),
        rateCredit: t("rates.credit"),
    };
};

export const writePdf = async (job: ExportJob, path: string): Promise<void> => {
    const { state, options } = job;
    const { cacheFiles, documentFiles, images, pdfPrinter } = job.services;
    const context: PdfContext = {
        conversion: selectConversionContext(state),
        chipsById: selectChipsById(state),
        locale: selectFormatLocale(state),
        labels: getPdfLabels(state, options),
    };
    const rowsHtml = await formatEntriesInBatches(job, (entries) =>
        entries.map((entry) => renderPdfRow(entry, context)).join("")
    );
    const receiptFigures: string[] = [];
    for (const { entry, attachment } of job.receipts) {
        const jpeg = await images.encodeJpeg(documentFiles.getUri(attachment.localUri), PDF_RECEIPT_PIXELS);
        receiptFigures.push(renderPdfReceipt(entry, jpeg));
        job.advanceProgress(1);
    }
    const totals = computeExportTotals(selectEntries(state), options, context.conversion);
    const html = renderPdfDocument(totals, rowsHtml, receiptFigures.join(""), context);
    await cacheFiles.writeFile(path, await pdfPrinter.printHtml(html));
};
