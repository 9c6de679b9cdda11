import { type Attachment, compareByCreation, groupItems } from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";

const NO_ATTACHMENTS: Attachment[] = [];

/** The attachments that are not tombstones, oldest first. */
export const selectAttachmentsByEntryId = createSelector(
    [(state: RootState) => state.attachments.entities],
    (entities) => {
        const attachments = Object.values(entities)
            .filter((attachment) => !attachment.deleted)
            .sort(compareByCreation);
        return groupItems(attachments, (attachment) => attachment.entryId);
    }
);

export const selectEntryAttachments = (state: RootState, entryId: string): Attachment[] =>
    selectAttachmentsByEntryId(state).get(entryId) ?? NO_ATTACHMENTS;
