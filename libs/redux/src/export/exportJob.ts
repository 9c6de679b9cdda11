import { type Attachment, type Entry, type ExportOptions, mapInBatches, type Services } from "@gigtally/core";
import type { RootState } from "../types";

export const EXPORT_DIRECTORY = "exports";

export interface ExportJob {
    /** The state when the export started, so that a concurrent edit or sync cannot make the file inconsistent. */
    state: RootState;
    options: ExportOptions;
    entries: Entry[];
    /** Empty unless options.includeReceipts is true. */
    receipts: { entry: Entry; attachment: Attachment }[];
    /** The file name without its extension. */
    baseName: string;
    services: Services;
    /** Reports that stepCount more entries or receipts are done. */
    advanceProgress(stepCount: number): void;
}

/** Concatenates the text of job.entries in batches, and reports progress. */
export const formatEntriesInBatches = async (
    job: ExportJob,
    formatBatch: (entries: Entry[]) => string
): Promise<string> => {
    const parts = await mapInBatches(job.entries, (batch) => {
        job.advanceProgress(batch.length);
        return formatBatch(batch);
    });
    return parts.join("");
};
