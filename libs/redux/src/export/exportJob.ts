import type { Attachment, Entry, ExportOptions, Services } from "@gigtally/core";
import type { RootState } from "../types";

export const EXPORT_DIRECTORY = "exports";

const BATCH_SIZE = 250;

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

/** Concatenates the text of job.entries in batches, and lets the screen update between them. */
export const formatEntriesInBatches = async (
    job: ExportJob,
    formatBatch: (entries: Entry[]) => string
): Promise<string> => {
    const parts: string[] = [];
    for (let startIndex = 0; startIndex < job.entries.length; startIndex += BATCH_SIZE) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        const batch = job.entries.slice(startIndex, startIndex + BATCH_SIZE);
        parts.push(formatBatch(batch));
        job.advanceProgress(batch.length);
    }
    return parts.join("");
};
