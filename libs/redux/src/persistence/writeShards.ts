import type { KeyValueStorage } from "@gigtally/core";
import { serializeShard } from "./shardFormat";
import { getShardKey, getShardName, type ShardName, type Shards } from "./shardLayout";

/** A record is written after whatever it references, so that storage is consistent wherever a write is interrupted. */
const BATCH_ORDER: readonly (readonly ShardName[])[] = [
    ["snapshots", "chips"],
    ["entries"],
    ["attachments"],
    ["rates", "settings"],
];

const MANIFEST_KEY = getShardKey("manifest");

/** Writes shards, and last the manifest if listedKeys lacks one of knownKeys. Resolves to the manifest's keys. */
export const writeShards = async (
    storage: KeyValueStorage,
    shards: Shards,
    { knownKeys, listedKeys }: { knownKeys: readonly string[]; listedKeys: readonly string[] }
): Promise<string[]> => {
    for (const shardNames of BATCH_ORDER) {
        const batch = [...shards].filter(([key]) => shardNames.includes(getShardName(key)));
        if (batch.length > 0) {
            await storage.multiSet(batch.map(([key, data]) => [key, serializeShard(data)]));
        }
    }
    const manifestKeys = [...new Set([...listedKeys, ...knownKeys, ...shards.keys()])].filter(
        (key) => key !== MANIFEST_KEY
    );
    if (manifestKeys.length > listedKeys.length) {
        await storage.multiSet([[MANIFEST_KEY, serializeShard(manifestKeys.sort())]]);
    }
    return manifestKeys;
};
