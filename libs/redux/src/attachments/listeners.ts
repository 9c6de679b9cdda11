import { inheritEntryDeletion, RECEIPT_DIRECTORY } from "@gigtally/core";
import { appLaunched } from "../device/slice";
import { recordsUpserted } from "../records/actions";
import type { StartListening } from "../types";
import { deleteTombstoneFiles } from "./thunks";

export const addAttachmentListeners = (startListening: StartListening): void => {
    startListening({
        actionCreator: recordsUpserted,
        effect: ({ payload }, { dispatch }) => dispatch(deleteTombstoneFiles(payload.attachments ?? [])),
    });
    // A stored file without any record is never deleted: it can belong to a declined backup or an unreadable shard.
    startListening({
        actionCreator: appLaunched,
        effect: async (_action, { dispatch, getState, extra: { cacheFiles } }) => {
            cacheFiles.listFiles(RECEIPT_DIRECTORY).forEach((path) => cacheFiles.deleteFile(path));
            // An interrupted delete can store an entry's tombstone without those of its attachments.
            const attachments = Object.values(getState().attachments.entities).map((attachment) =>
                inheritEntryDeletion(attachment, getState().entries.entities[attachment.entryId])
            );
            await dispatch(deleteTombstoneFiles(attachments));
        },
    });
};
