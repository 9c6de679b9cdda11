import { CSV_HEADER, formatCsvRows, getExportedReceiptPath, streamZip, type ZipFile } from "@gigtally/core";
import { selectAttachmentsByEntryId } from "../attachments/selectors";
import { selectChipsById } from "../chips/selectors";
import { selectConversionContext } from "../rates/selectors";
import { type ExportJob, formatEntriesInBatches } from "./exportJob";

const buildCsv = async (job: ExportJob): Promise<Uint8Array> => {
    const context = {
        conversion: selectConversionContext(job.state),
        chipsById: selectChipsById(job.state),
        attachmentsByEntryId: job.options.includeReceipts ? selectAttachmentsByEntryId(job.state) : new Map(),
    };
    const rows = await formatEntriesInBatches(job, (entries) => formatCsvRows(entries, context));
    return new TextEncoder().encode(CSV_HEADER + rows);
};

export const writeCsv = async (job: ExportJob, path: string): Promise<void> =>
    job.services.cacheFiles.writeFile(path, await buildCsv(job));

export const writeZip = async (job: ExportJob, path: string): Promise<void> => {
    const csvFile: ZipFile = { path: `${job.baseName}.csv`, readBytes: () => buildCsv(job) };
    const receiptFiles = job.receipts.map(({ entry, attachment }): ZipFile => ({
        path: getExportedReceiptPath(entry, attachment),
        readBytes: () => {
            job.advanceProgress(1);
            return job.services.documentFiles.readBytes(attachment.localUri);
        },
    }));
    await job.services.cacheFiles.streamFile(path, (writeChunk) => streamZip([csvFile, ...receiptFiles], writeChunk));
};
