import { EMPTY_RECORDS, mergeRecords, type Services } from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import { archiveBackup, type Backup, hasBackup } from "./backup";
import { buildState } from "./buildState";
import type { StorageContent } from "./readStorage";
import { getChangedShards } from "./shardLayout";
import { writeShards } from "./writeShards";

export type StorageProblem = "newerFormat" | "readRejected" | "damaged" | "emptied";

/** Returns null if content can be opened and written to without losing anything. */
export const findStorageProblem = (content: StorageContent, { documentFiles }: Services): StorageProblem | null => {
    if (content.hasNewerFormat) {
        return "newerFormat";
    }
    if (content.hasRejectedRead) {
        return "readRejected";
    }
    if (content.damagedKeys.length > 0) {
        return "damaged";
    }
    // The manifest is written last, so it is also absent after an interrupted restore.
    return content.manifestKeys === undefined && hasBackup(documentFiles) ? "emptied" : null;
};

/** Rewrites storage from its readable shards merged with backup. A null backup is declined: renamed and kept. */
export const repairStorage = async (
    content: StorageContent,
    backup: Backup | null,
    { storage, documentFiles, device }: Services
): Promise<void> => {
    const preservedPrefix = `gigtally-unreadable/${getCurrentTimestamp()}/`;
    for (const [key, text] of content.unreadableTexts) {
        await storage.multiSet([[preservedPrefix + key, text]]);
    }
    if (backup === null) {
        await archiveBackup(documentFiles);
    }
    const repairedContent = {
        records: mergeRecords([content.records, backup?.records ?? EMPTY_RECORDS]),
        settings: content.settings ?? backup?.settings,
        latestRates: content.latestRates ?? backup?.latestRates,
    };
    const emptyShards = content.damagedKeys.map((key): [string, unknown] => [key, []]);
    const shards = new Map([...emptyShards, ...getChangedShards(buildState(repairedContent, device.getLocale()))]);
    await writeShards(storage, shards, { knownKeys: content.shardKeys, listedKeys: [] });
};
