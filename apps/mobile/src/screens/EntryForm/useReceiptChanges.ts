import {
    applyReceiptChanges,
    type Attachment,
    type ImageSource,
    NO_RECEIPT_CHANGES,
    type ReceiptChanges,
} from "@gigtally/core";
import { discardDraftReceipts, pickReceipts, type ReceiptRefusal, selectEntryAttachments } from "@gigtally/redux";
import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../hooks/store";

export interface ReceiptEditor {
    /** The receipts that the entry has once it is saved. */
    attachments: Attachment[];
    changes: ReceiptChanges;
    hasChanges: boolean;
    isAdding: boolean;
    addReceipts(source: ImageSource): Promise<ReceiptRefusal[]>;
    removeReceipt(attachmentId: string): void;
}

export const useReceiptChanges = (entryId: string): ReceiptEditor => {
    const dispatch = useAppDispatch();
    const savedAttachments = useAppSelector((state) => selectEntryAttachments(state, entryId));
    const [changes, setChanges] = useState(NO_RECEIPT_CHANGES);
    const [isAdding, setIsAdding] = useState(false);
    const [pickResults] = useState(() => new Set<Promise<{ attachments: Attachment[] }>>());
    const attachments = applyReceiptChanges(savedAttachments, changes);

    // Uses the promises, so that it also covers images that are still being encoded when the form closes.
    useEffect(
        () => () => pickResults.forEach(async (result) => dispatch(discardDraftReceipts((await result).attachments))),
        [dispatch, pickResults]
    );

    return {
        attachments,
        changes,
        hasChanges: changes !== NO_RECEIPT_CHANGES || isAdding,
        isAdding,
        async addReceipts(source) {
            setIsAdding(true);
            const pendingResult = dispatch(pickReceipts(entryId, source, attachments.length));
            pickResults.add(pendingResult);
            const result = await pendingResult;
            if (result.attachments.length > 0) {
                setChanges((current) => ({
                    ...current,
                    addedAttachments: [...current.addedAttachments, ...result.attachments],
                }));
            }
            setIsAdding(false);
            return result.refusals;
        },
        removeReceipt: (attachmentId) =>
            setChanges((current) => ({
                ...current,
                removedAttachmentIds: [...current.removedAttachmentIds, attachmentId],
            })),
    };
};
