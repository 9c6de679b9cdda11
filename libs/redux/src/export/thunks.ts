import { type ExportOptions, sortExportEntries } from "@gigtally/core";
import { selectEntryAttachments } from "../attachments/selectors";
import type { AppThunk } from "../types";
import { EXPORT_DIRECTORY } from "./exportJob";
import { selectExportEntries } from "./selectors";
import { writeCsv, writeZip } from "./writeCsv";
import { writePdf } from "./writePdf";

/** Bounds the memory of a PDF export. A zip is streamed and has no such limit. */
export const MAX_PDF_RECEIPT_COUNT = 300;

/** jszip does not write ZIP64, whose absence limits a zip to 4 GiB. This leaves room for the CSV and the headers. */
const MAX_ZIP_RECEIPT_BYTES = 4_000_000_000;

const FILE_TYPES = {
    csv: { mimeType: "text/csv", writeFile: writeCsv },
    zip: { mimeType: "application/zip", writeFile: writeZip },
    pdf: { mimeType: "application/pdf", writeFile: writePdf },
};

export type ExportRefusal =
    | { reason: "emptyRange" | "pdfTooLarge" | "zipTooLarge" }
    | { reason: "missingReceipt"; entryName: string };

/**
 * Writes the export and opens the share sheet. Resolves to null on success, or to the reason that nothing was written.
 * Rejects if the write fails, which leaves no file. onProgress receives values from 0 to 1.
 */
export const exportLedger =
    (options: ExportOptions, onProgress: (fraction: number) => void): AppThunk<Promise<ExportRefusal | null>> =>
    async (_dispatch, getState, services) => {
        const state = getState();
        const entries = sortExportEntries(selectExportEntries(state, options), options.basis);
        if (entries.length === 0) {
            return { reason: "emptyRange" };
        }
        const receipts = (options.includeReceipts ? entries : []).flatMap((entry) =>
            selectEntryAttachments(state, entry.id).map((attachment) => ({ entry, attachment }))
        );
        if (options.format === "pdf" && receipts.length > MAX_PDF_RECEIPT_COUNT) {
            return { reason: "pdfTooLarge" };
        }
        if (receipts.reduce((sum, { attachment }) => sum + attachment.bytes, 0) > MAX_ZIP_RECEIPT_BYTES) {
            return { reason: "zipTooLarge" };
        }
        const missingReceipt = receipts.find(({ attachment }) => !services.documentFiles.hasFile(attachment.localUri));
        if (missingReceipt !== undefined) {
            return { reason: "missingReceipt", entryName: missingReceipt.entry.name };
        }

        let completedStepCount = 0;
        const advanceProgress = (stepCount: number): void => {
            completedStepCount += stepCount;
            onProgress(completedStepCount / (entries.length + receipts.length));
        };
        const extension = options.format === "csv" && options.includeReceipts ? "zip" : options.format;
        const baseName = `gigtally_${options.range.startDate}_${options.range.endDate}`;
        const path = `${EXPORT_DIRECTORY}/${baseName}.${extension}`;
        const { mimeType, writeFile } = FILE_TYPES[extension];
        await writeFile({ state, options, entries, receipts, baseName, services, advanceProgress }, path);
        await services.shareSheet.shareFile(services.cacheFiles.getUri(path), mimeType);
        return null;
    };
