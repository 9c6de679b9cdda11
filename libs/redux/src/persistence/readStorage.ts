import type { KeyValueStorage } from "@gigtally/core";
import { type DecodedShards, decodeShards } from "./decodeShards";
import type { Migration } from "./shardFormat";
import { KEY_PREFIX } from "./shardLayout";

export interface StorageContent extends DecodedShards {
    /** The keys that storage or its manifest lists. An interrupted write can leave a shard outside the manifest. */
    shardKeys: string[];
    /** The members of shardKeys that are missing, rejected or unreadable. */
    damagedKeys: string[];
    hasRejectedRead: boolean;
}

type StoredPair = readonly [string, string | null];

/** Omits each key whose read is rejected. The reads are sequential, because AsyncStorage batches concurrent ones. */
const readKeysSeparately = async (storage: KeyValueStorage, keys: readonly string[]): Promise<StoredPair[]> => {
    const pairs: StoredPair[] = [];
    for (const key of keys) {
        pairs.push(...(await storage.multiGet([key]).catch(() => [])));
    }
    return pairs;
};

/** Reads and migrates every shard in memory. It never writes and never rejects. */
export const readStorage = async (
    storage: KeyValueStorage,
    migrations: readonly Migration[]
): Promise<StorageContent> => {
    const allKeys = await storage.getAllKeys().catch(() => null);
    const storedKeys = (allKeys ?? []).filter((key) => key.startsWith(KEY_PREFIX));
    const pairs = await storage.multiGet(storedKeys).catch(() => readKeysSeparately(storage, storedKeys));
    const texts = new Map(pairs.flatMap(([key, text]) => (typeof text === "string" ? [[key, text] as const] : [])));
    const decodedShards = decodeShards(texts, migrations);
    const shardKeys = [...new Set([...storedKeys, ...(decodedShards.manifestKeys ?? [])])];
    return {
        ...decodedShards,
        shardKeys,
        damagedKeys: shardKeys.filter((key) => !texts.has(key) || decodedShards.unreadableTexts.has(key)),
        hasRejectedRead: allKeys === null || pairs.length < storedKeys.length,
    };
};
