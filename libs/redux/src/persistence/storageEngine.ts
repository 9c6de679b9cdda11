import type { KeyValueStorage } from "@gigtally/core";
import { createTaskQueue } from "../taskQueue";
import type { StorageContent } from "./readStorage";
import { getChangedShards, type PersistedState } from "./shardLayout";
import { writeShards } from "./writeShards";

const RETRY_DELAY_MS = 5000;

export interface StorageEngine {
    /** Writes the shards in which state differs from the last stored state. A failed write is retried. */
    writeState(state: PersistedState): Promise<void>;
}

export const createStorageEngine = (
    storage: KeyValueStorage,
    content: StorageContent,
    loadedState: PersistedState,
    onWriteEnded: (result: { hasFailed: boolean }) => void
): StorageEngine => {
    const enqueueTask = createTaskQueue();
    const knownKeys = content.shardKeys;
    let listedKeys = content.manifestKeys ?? [];
    let storedState = loadedState;
    let latestState = loadedState;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const writeLatestState = async (): Promise<void> => {
        clearTimeout(retryTimer);
        const state = latestState;
        const shards = getChangedShards(state, storedState);
        if (shards.size === 0) {
            return;
        }
        try {
            listedKeys = await writeShards(storage, shards, { knownKeys, listedKeys });
        } catch (error) {
            // onWriteEnded reports the outcome of the retry, so its rejection needs no other handler.
            retryTimer = setTimeout(() => enqueueTask(writeLatestState).catch(() => {}), RETRY_DELAY_MS);
            onWriteEnded({ hasFailed: true });
            throw error;
        }
        storedState = state;
        onWriteEnded({ hasFailed: false });
    };

    return {
        writeState(state) {
            // redux-persist passes the same object each time and mutates it between calls.
            latestState = { ...state };
            return enqueueTask(writeLatestState);
        },
    };
};
