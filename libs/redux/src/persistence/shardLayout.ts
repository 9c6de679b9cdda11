import { getMonth, groupItems } from "@gigtally/core";
import type { RootState } from "../types";

export const PERSISTED_SLICES = ["entries", "chips", "attachments", "rates", "settings"] as const;
export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;

export const KEY_PREFIX = "gigtally/";

export type ShardName = "snapshots" | "rates" | "chips" | "settings" | "entries" | "attachments" | "manifest";

/** Returns "gigtally/chips", or with a partition "gigtally/entries/3f". */
export const getShardKey = (name: ShardName, partition = ""): string =>
    partition === "" ? KEY_PREFIX + name : `${KEY_PREFIX}${name}/${partition}`;

export const getShardName = (key: string): ShardName => key.split("/")[1] as ShardName;

/** The data of each shard, by key. */
export type Shards = Map<string, unknown>;

const getIdPrefix = (id: string): string => id.slice(0, 2);

/** Records are never removed, only replaced by tombstones, so a comparison of references finds every change. */
const getChangedPartitions = <T>(
    name: ShardName,
    records: Record<string, T>,
    previousRecords: Record<string, T> | undefined,
    getPartition: (recordKey: string) => string
): [string, unknown][] => {
    if (records === previousRecords) {
        return [];
    }
    const recordKeys = Object.keys(records);
    const changedPartitions = new Set(
        recordKeys.filter((key) => records[key] !== previousRecords?.[key]).map(getPartition)
    );
    const changedKeys = recordKeys.filter((key) => changedPartitions.has(getPartition(key)));
    return [...groupItems(changedKeys, getPartition)].map(([partition, keys]) => [
        getShardKey(name, partition),
        keys.map((key) => records[key]),
    ]);
};

/** Returns the shards of state that differ from previousState, or all of them if previousState is omitted. */
export const getChangedShards = (state: PersistedState, previousState?: PersistedState): Shards => {
    const { fixedSnapshots, ...latestRates } = state.rates;
    const shards = new Map([
        ...getChangedPartitions("snapshots", fixedSnapshots, previousState?.rates.fixedSnapshots, getMonth),
        ...getChangedPartitions("chips", state.chips.entities, previousState?.chips.entities, () => ""),
        ...getChangedPartitions("entries", state.entries.entities, previousState?.entries.entities, getIdPrefix),
        ...getChangedPartitions(
            "attachments",
            state.attachments.entities,
            previousState?.attachments.entities,
            getIdPrefix
        ),
    ]);
    if (state.rates !== previousState?.rates) {
        shards.set(getShardKey("rates"), latestRates);
    }
    if (state.settings !== previousState?.settings) {
        shards.set(getShardKey("settings"), state.settings);
    }
    return shards;
};
