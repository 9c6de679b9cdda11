import type { IsoTimestamp, Language, Services } from "@gigtally/core";
import type { Reducer } from "@reduxjs/toolkit";
import {
    type PersistConfig,
    type PersistedState as ReduxPersistState,
    persistReducer,
    persistStore,
} from "redux-persist";
import { createStore } from "../createStore";
import { rootReducer } from "../rootReducer";
import type { AppStore, RootState } from "../types";
import { readBackup } from "./backup";
import { buildState } from "./buildState";
import { readStorage, type StorageContent } from "./readStorage";
import { findStorageProblem, repairStorage, type StorageProblem } from "./recovery";
import { type Migration, MIGRATIONS } from "./shardFormat";
import { PERSISTED_SLICES, type PersistedState } from "./shardLayout";
import { writeEnded } from "./slice";
import { createStorageEngine } from "./storageEngine";

export type RecoveryChoice = "restoreBackup" | "continue";

export interface Recovery {
    problem: StorageProblem;
    /** What the user can do besides retrying. */
    choices: RecoveryChoice[];
    backupCreatedAt: IsoTimestamp | null;
    readableEntryCount: number;
    /** Null if neither storage nor the backup has readable settings. */
    language: Language | null;
}

export type OpenResult = { store: AppStore } | { recovery: Recovery };

export interface OpenOptions {
    /** One of the choices of an earlier result. It is ignored if the problem no longer offers it. */
    recoveryChoice?: RecoveryChoice;
    migrations?: readonly Migration[];
}

const rejectUnsupportedCall = (): Promise<never> =>
    Promise.reject(new Error("the storage engine supports only setItem"));

const startPersistedStore = async (content: StorageContent, services: Services): Promise<AppStore> => {
    const loadedState = buildState(content, services.device.getLocale());
    const engine = createStorageEngine(services.storage, content, loadedState, (result) =>
        store.dispatch(writeEnded(result))
    );
    const persistConfig: PersistConfig<RootState> = {
        key: "root",
        whitelist: [...PERSISTED_SLICES],
        serialize: false,
        // After a timeout redux-persist would overwrite storage with the initial state.
        timeout: 0,
        getStoredState: async () => loadedState as PersistedState & ReduxPersistState,
        storage: {
            // The engine reports a failure through writeEnded and retries it.
            setItem: (_key: string, state: PersistedState) => engine.writeState(state).catch(() => {}),
            getItem: rejectUnsupportedCall,
            removeItem: rejectUnsupportedCall,
        },
    };
    const store: AppStore = createStore(persistReducer(persistConfig, rootReducer) as unknown as Reducer<RootState>, {
        ...services,
        // persistor.flush would resolve after a failed write.
        flushStorage: () => engine.writeState(store.getState()),
    });
    await new Promise<void>((resolve) => persistStore(store, null, resolve));
    return store;
};

/** Opens the stored ledger. If it has a problem, nothing is written until the user makes a recoveryChoice. */
export const openStore = async (
    services: Services,
    { recoveryChoice, migrations = MIGRATIONS }: OpenOptions = {}
): Promise<OpenResult> => {
    const content = await readStorage(services.storage, migrations);
    const problem = findStorageProblem(content, services);
    if (problem === null) {
        return { store: await startPersistedStore(content, services) };
    }
    const backup = problem === "newerFormat" ? null : await readBackup(services.documentFiles, migrations);
    const choices: RecoveryChoice[] = backup === null ? [] : ["restoreBackup"];
    // The text of a rejected shard cannot be preserved, so continuing could overwrite intact data.
    if (problem === "damaged" || problem === "emptied") {
        choices.push("continue");
    }
    if (recoveryChoice !== undefined && choices.includes(recoveryChoice)) {
        await repairStorage(content, recoveryChoice === "restoreBackup" ? backup : null, services);
        return openStore(services, { migrations });
    }
    return {
        recovery: {
            problem,
            choices,
            backupCreatedAt: backup?.createdAt ?? null,
            readableEntryCount: content.records.entries.filter((entry) => !entry.deleted).length,
            language: (content.settings ?? backup?.settings)?.language ?? null,
        },
    };
};
