import {
    countRecords,
    getChangedRecords,
    getSyncPauseReason,
    mergeRecords,
    type SyncCredentials,
} from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import { recordsUpserted } from "../records/actions";
import { selectLedgerRecords } from "../records/selectors";
import { settingsChanged } from "../settings/slice";
import type { AppThunk } from "../types";
import { storeStatusRead, syncEnded, syncStarted } from "./slice";
import { syncReceiptFiles } from "./syncReceiptFiles";

/** Keeps no cursor or dirty flag: whatever differs from the remote is uploaded, so an emptied remote refills itself. */
const syncRecords =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { syncStore, flushStorage }) => {
        const remoteRecords = await syncStore.readRecords();
        // Nothing is awaited between this read and the dispatch, so the merge cannot overwrite an edit.
        const localRecords = selectLedgerRecords(getState());
        const mergedRecords = mergeRecords([localRecords, remoteRecords]);
        const localChanges = getChangedRecords(mergedRecords, localRecords);
        if (countRecords(localChanges) > 0) {
            dispatch(recordsUpserted(localChanges));
        }
        const remoteChanges = getChangedRecords(mergedRecords, remoteRecords);
        if (countRecords(remoteChanges) > 0) {
            await syncStore.writeRecords(remoteChanges);
        }
        await flushStorage();
    };

export const readSyncStatus =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { syncStore }) => {
        dispatch(storeStatusRead(await syncStore.getStatus()));
    };

/** Does nothing while sync is off or already running. A failure pauses sync and does not reject. */
export const runSync = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (!getState().settings.syncEnabled || getState().sync.isSyncing) {
        return;
    }
    dispatch(syncStarted());
    try {
        await dispatch(syncRecords());
        await dispatch(syncReceiptFiles());
        dispatch(settingsChanged({ lastSyncedAt: getCurrentTimestamp() }));
        dispatch(syncEnded(null));
    } catch (error) {
        dispatch(syncEnded(getSyncPauseReason(error)));
    }
    await dispatch(readSyncStatus());
};

/** Rejects with a SyncError if the server refuses credentials. No action carries the password. */
export const connectSyncAccount =
    (credentials: SyncCredentials): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { syncStore }) => {
        await syncStore.connectAccount(credentials);
        await dispatch(readSyncStatus());
        dispatch(settingsChanged({ syncEnabled: true }));
    };

/** Keeps all local and remote records. */
export const disconnectSyncAccount =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { syncStore }) => {
        dispatch(settingsChanged({ syncEnabled: false, lastSyncedAt: null }));
        await syncStore.disconnectAccount();
        await dispatch(readSyncStatus());
    };
