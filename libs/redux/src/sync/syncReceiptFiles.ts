import { RECEIPT_DIRECTORY } from "@gigtally/core";
import type { AppThunk } from "../types";

/** Deletes the remote files of tombstones, then downloads and uploads the files that either side lacks. */
export const syncReceiptFiles =
    (): AppThunk<Promise<void>> =>
    async (_dispatch, getState, { syncStore, documentFiles }) => {
        const attachments = Object.values(getState().attachments.entities);
        if (attachments.length === 0) {
            return;
        }
        const remoteSizes = await syncStore.listAttachmentFiles();
        const localPaths = new Set(documentFiles.listFiles(RECEIPT_DIRECTORY));
        // Reads the current state, because the user can delete a receipt or turn sync off between two transfers.
        const shouldTransfer = (id: string): boolean =>
            getState().settings.syncEnabled && getState().attachments.entities[id]?.deleted === false;

        for (const { id, deleted } of attachments) {
            if (deleted && remoteSizes.has(id)) {
                await syncStore.deleteAttachmentFile(id);
            }
        }
        for (const { id, localUri, bytes } of attachments) {
            if (shouldTransfer(id) && !localPaths.has(localUri) && remoteSizes.get(id) === bytes) {
                const content = await syncStore.readAttachmentFile(id);
                if (content?.length === bytes && shouldTransfer(id)) {
                    await documentFiles.writeFile(localUri, content);
                }
            }
        }
        // A remote size other than bytes is a file that an interrupted upload truncated.
        for (const { id, localUri, bytes } of attachments) {
            if (shouldTransfer(id) && localPaths.has(localUri) && remoteSizes.get(id) !== bytes) {
                await syncStore.writeAttachmentFile(id, await documentFiles.readBytes(localUri));
            }
        }
    };
