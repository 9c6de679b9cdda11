import type { IsoTimestamp } from "../dates";

export const MAX_RECEIPT_COUNT = 10;
export const MAX_RECEIPT_MEGABYTES = 10;
export const MAX_RECEIPT_BYTES = MAX_RECEIPT_MEGABYTES * 1024 * 1024;
/** The longer side of a stored receipt image. */
export const MAX_RECEIPT_PIXELS = 2400;
export const RECEIPT_DIRECTORY = "receipts";

export interface Attachment {
    id: string;
    entryId: string;
    /** Relative to the documents directory, whose absolute path changes when iOS updates the app. */
    localUri: string;
    mime: string;
    bytes: number;
    createdAt: IsoTimestamp;
    deleted: boolean;
}

/** The receipts that an entry form has added and removed but not yet saved. */
export interface ReceiptChanges {
    addedAttachments: Attachment[];
    removedAttachmentIds: string[];
}

export const NO_RECEIPT_CHANGES: ReceiptChanges = { addedAttachments: [], removedAttachmentIds: [] };

export const getReceiptPath = (attachmentId: string): string => `${RECEIPT_DIRECTORY}/${attachmentId}.jpg`;

export const createAttachment = (fields: Pick<Attachment, "id" | "entryId" | "bytes" | "createdAt">): Attachment => ({
    ...fields,
    localUri: getReceiptPath(fields.id),
    mime: "image/jpeg",
    deleted: false,
});

export const createAttachmentTombstone = (attachment: Attachment): Attachment => ({ ...attachment, deleted: true });

/** Returns attachment as a tombstone if its entry is one. */
export const inheritEntryDeletion = (attachment: Attachment, entry: { deleted: boolean } | undefined): Attachment =>
    entry?.deleted ? createAttachmentTombstone(attachment) : attachment;

/** Returns the attachments that an entry has once changes is saved. */
export const applyReceiptChanges = (savedAttachments: readonly Attachment[], changes: ReceiptChanges): Attachment[] => {
    const savedIds = savedAttachments.map(({ id }) => id);
    const unsavedAttachments = changes.addedAttachments.filter(({ id }) => !savedIds.includes(id));
    return [...savedAttachments, ...unsavedAttachments].filter(({ id }) => !changes.removedAttachmentIds.includes(id));
};
