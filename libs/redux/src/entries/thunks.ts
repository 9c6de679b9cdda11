import {
    createAttachmentTombstone,
    createEntry,
    createTombstone,
    editEntry,
    type Entry,
    type EntryFields,
    findStoredSnapshot,
    getChangedFields,
    moveStatus,
    type RateSnapshot,
    type ReceiptChanges,
    type StatusChange,
} from "@gigtally/core";
import { selectEntryAttachments } from "../attachments/selectors";
import { storeDraftReceipts } from "../attachments/thunks";
import { getCurrentTimestamp } from "../clock";
import { selectToday } from "../device/selectors";
import { recordsUpserted } from "../records/actions";
import type { AppThunk, RootState } from "../types";
import { selectAutoName, selectCaseNumber, selectEntryById } from "./selectors";

export interface EntrySubmission {
    entryId: string;
    fields: EntryFields;
    /** Only the fields that differ from initialFields are written. If it is null, they are compared with the store. */
    initialFields: EntryFields | null;
    receiptChanges: ReceiptChanges;
}

const buildSavedEntry = (state: RootState, { entryId, fields, initialFields }: EntrySubmission): Entry => {
    const now = getCurrentTimestamp();
    const namedFields = fields.autoNamed ? { ...fields, name: selectAutoName(state, entryId, fields) } : fields;
    const storedEntry = selectEntryById(state, entryId);
    if (storedEntry === null) {
        return createEntry(
            { id: entryId, caseNumber: selectCaseNumber(state, entryId), ...namedFields },
            state.rates,
            now
        );
    }
    return editEntry(storedEntry, getChangedFields(initialFields ?? storedEntry, namedFields), state.rates, now);
};

/** Returns the snapshot that entry has fixed, unless fixedSnapshots already holds it. */
const getNewFixedSnapshots = ({ rates }: RootState, { fixedRateDate }: Entry): RateSnapshot[] => {
    const snapshot = fixedRateDate === null ? null : findStoredSnapshot(fixedRateDate, rates);
    return snapshot === null || snapshot.date in rates.fixedSnapshots ? [] : [snapshot];
};

/** Resolves to "deleted" if another device has deleted the entry. Rejects if the write fails. */
export const saveEntry =
    (submission: EntrySubmission): AppThunk<Promise<"saved" | "deleted">> =>
    async (dispatch, getState, { flushStorage }) => {
        const { entryId, receiptChanges } = submission;
        const addedAttachments = await dispatch(storeDraftReceipts(receiptChanges));
        const state = getState();
        if (state.entries.entities[entryId]?.deleted) {
            return "deleted";
        }
        const entry = buildSavedEntry(state, submission);
        const removedAttachments = selectEntryAttachments(state, entryId)
            .filter(({ id }) => receiptChanges.removedAttachmentIds.includes(id))
            .map(createAttachmentTombstone);
        dispatch(
            recordsUpserted({
                entries: [entry],
                attachments: [...addedAttachments, ...removedAttachments],
                fixedSnapshots: getNewFixedSnapshots(state, entry),
            })
        );
        await flushStorage();
        return "saved";
    };

/** Rejects if the pipeline does not allow change, or if the write fails. */
export const changeEntryStatus =
    (entryId: string, change: StatusChange): AppThunk<Promise<void>> =>
    async (dispatch, getState, { flushStorage }) => {
        const entry = selectEntryById(getState(), entryId);
        if (entry === null) {
            throw new Error(`entryId ${entryId} is unknown or deleted`);
        }
        dispatch(
            recordsUpserted({ entries: [moveStatus(entry, change, selectToday(getState()), getCurrentTimestamp())] })
        );
        await flushStorage();
    };

/** Listeners then delete the entry's receipt files and cancel its reminders. Rejects if the write fails. */
export const deleteEntry =
    (entryId: string): AppThunk<Promise<void>> =>
    async (dispatch, getState, { flushStorage }) => {
        const entry = selectEntryById(getState(), entryId);
        if (entry !== null) {
            const attachments = selectEntryAttachments(getState(), entryId).map(createAttachmentTombstone);
            dispatch(recordsUpserted({ entries: [createTombstone(entry, getCurrentTimestamp())], attachments }));
        }
        await flushStorage();
    };
