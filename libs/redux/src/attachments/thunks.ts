import {
    applyReceiptChanges,
    type Attachment,
    createAttachment,
    type ImageSource,
    MAX_RECEIPT_BYTES,
    MAX_RECEIPT_COUNT,
    MAX_RECEIPT_PIXELS,
    type ReceiptChanges,
    type Services,
} from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import type { AppThunk } from "../types";

export type ReceiptRefusal = "denied" | "pickerFailed" | "tooMany" | "tooLarge" | "unreadable" | "writeFailed";

export interface PickedReceipts {
    attachments: Attachment[];
    /** The reasons that images were not added. */
    refusals: ReceiptRefusal[];
}

const createDraftReceipt = async (
    entryId: string,
    uri: string,
    { images, cacheFiles, device }: Services
): Promise<Attachment | ReceiptRefusal> => {
    const content = await images.encodeJpeg(uri, MAX_RECEIPT_PIXELS).catch(() => null);
    if (content === null) {
        return "unreadable";
    }
    if (content.length > MAX_RECEIPT_BYTES) {
        return "tooLarge";
    }
    const attachment = createAttachment({
        id: device.createId(),
        entryId,
        bytes: content.length,
        createdAt: getCurrentTimestamp(),
    });
    try {
        await cacheFiles.writeFile(attachment.localUri, content);
        return attachment;
    } catch {
        return "writeFailed";
    }
};

/** Adds picked images as drafts, whose files stay in cacheFiles until the form is saved. */
export const pickReceipts =
    (entryId: string, source: ImageSource, existingCount: number): AppThunk<Promise<PickedReceipts>> =>
    async (_dispatch, _getState, services) => {
        const remainingCount = MAX_RECEIPT_COUNT - existingCount;
        if (remainingCount <= 0) {
            return { attachments: [], refusals: ["tooMany"] };
        }
        const uris = await services.images.pickImages(source, remainingCount).catch(() => "pickerFailed" as const);
        if (typeof uris === "string") {
            return { attachments: [], refusals: [uris] };
        }
        const attachments: Attachment[] = [];
        const refusals: ReceiptRefusal[] = [];
        for (const uri of uris) {
            const result =
                attachments.length < remainingCount ? await createDraftReceipt(entryId, uri, services) : "tooMany";
            services.images.deletePickedImage(uri);
            if (typeof result === "string") {
                refusals.push(result);
            } else {
                attachments.push(result);
            }
        }
        return { attachments, refusals };
    };

/** Copies the draft files of changes to documentFiles, and resolves to the attachments that now need a record. */
export const storeDraftReceipts =
    (changes: ReceiptChanges): AppThunk<Promise<Attachment[]>> =>
    async (_dispatch, _getState, { cacheFiles, documentFiles }) => {
        const attachments = applyReceiptChanges([], changes);
        for (const { localUri } of attachments) {
            if (!documentFiles.hasFile(localUri)) {
                await documentFiles.writeFile(localUri, await cacheFiles.readBytes(localUri));
            }
        }
        return attachments;
    };

/** Deletes the draft files of a closed form, and any copy that a failed save left without a record. */
export const discardDraftReceipts =
    (attachments: readonly Attachment[]): AppThunk =>
    (_dispatch, getState, { cacheFiles, documentFiles }) => {
        for (const { id, localUri } of attachments) {
            cacheFiles.deleteFile(localUri);
            if (!(id in getState().attachments.entities)) {
                documentFiles.deleteFile(localUri);
            }
        }
    };

/** Deletes the files of the tombstones among attachments, once those tombstones are stored. */
export const deleteTombstoneFiles =
    (attachments: readonly Attachment[]): AppThunk<Promise<void>> =>
    async (_dispatch, _getState, { documentFiles, flushStorage }) => {
        const tombstones = attachments.filter((attachment) => attachment.deleted);
        if (tombstones.length === 0) {
            return;
        }
        try {
            await flushStorage();
        } catch {
            // The files stay until a launch finds their tombstones stored.
            return;
        }
        tombstones.forEach(({ localUri }) => documentFiles.deleteFile(localUri));
    };
