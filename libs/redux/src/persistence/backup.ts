import type { FileStore, IsoTimestamp } from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import { type DecodedShards, decodeShards } from "./decodeShards";
import { type Migration, serializeShard } from "./shardFormat";
import { getChangedShards, type PersistedState } from "./shardLayout";

const BACKUP_PATH = "backups/ledger.json";

/** Holds the text of every shard, so that the migrations of storage also apply to a backup. */
interface BackupFile {
    createdAt: IsoTimestamp;
    shards: [key: string, text: string][];
}

export interface Backup extends DecodedShards {
    createdAt: IsoTimestamp;
}

export const hasBackup = (documentFiles: FileStore): boolean => documentFiles.hasFile(BACKUP_PATH);

export const writeBackup = (documentFiles: FileStore, state: PersistedState): Promise<void> => {
    const backupFile: BackupFile = {
        createdAt: getCurrentTimestamp(),
        shards: [...getChangedShards(state)].map(([key, data]) => [key, serializeShard(data)]),
    };
    return documentFiles.writeFile(BACKUP_PATH, new TextEncoder().encode(JSON.stringify(backupFile)));
};

/** Resolves to null if there is no backup or any part of it is unreadable. */
export const readBackup = async (
    documentFiles: FileStore,
    migrations: readonly Migration[]
): Promise<Backup | null> => {
    try {
        const { createdAt, shards } = JSON.parse(await documentFiles.readText(BACKUP_PATH)) as BackupFile;
        const decodedShards = decodeShards(new Map(shards), migrations);
        return decodedShards.unreadableTexts.size === 0 ? { ...decodedShards, createdAt } : null;
    } catch {
        return null;
    }
};

/** Renames the backup, so that the next writeBackup does not replace it. */
export const archiveBackup = async (documentFiles: FileStore): Promise<void> => {
    if (hasBackup(documentFiles)) {
        await documentFiles.moveFile(BACKUP_PATH, `backups/declined-${Date.now()}.json`);
    }
};
