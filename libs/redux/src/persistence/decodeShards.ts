import type { LedgerRecords, Settings } from "@gigtally/core";
import type { RatesState } from "../rates/slice";
import { type Migration, NewerFormatError, parseShard } from "./shardFormat";
import { getShardName, type ShardName } from "./shardLayout";

export interface DecodedShards {
    records: LedgerRecords;
    settings: Settings | undefined;
    latestRates: Omit<RatesState, "fixedSnapshots"> | undefined;
    manifestKeys: string[] | undefined;
    /** The text of each shard that is corrupt or whose migration failed, by key. */
    unreadableTexts: Map<string, string>;
    hasNewerFormat: boolean;
}

const hasField = (data: unknown, field: string): boolean => typeof data === "object" && data !== null && field in data;

const isRecordList = (data: unknown, keyField: string): boolean =>
    Array.isArray(data) && data.every((record) => hasField(record, keyField));

/** Checks structure only. Fields were validated on input, and validating them again would slow each start. */
const STRUCTURE_CHECKS: Record<ShardName, (data: unknown) => boolean> = {
    snapshots: (data) => isRecordList(data, "date"),
    rates: (data) => hasField(data, "latestSnapshot"),
    chips: (data) => isRecordList(data, "id"),
    settings: (data) => hasField(data, "refCurrency"),
    entries: (data) => isRecordList(data, "id"),
    attachments: (data) => isRecordList(data, "id"),
    manifest: Array.isArray,
};

export const decodeShards = (texts: ReadonlyMap<string, string>, migrations: readonly Migration[]): DecodedShards => {
    const shards: { name: ShardName; data: unknown }[] = [];
    const unreadableTexts = new Map<string, string>();
    let hasNewerFormat = false;
    for (const [key, text] of texts) {
        try {
            const name = getShardName(key);
            const data = parseShard(key, text, migrations);
            if (!STRUCTURE_CHECKS[name](data)) {
                throw new Error(`data of shard ${key} is not a ${name} value`);
            }
            shards.push({ name, data });
        } catch (error) {
            hasNewerFormat ||= error instanceof NewerFormatError;
            unreadableTexts.set(key, text);
        }
    }
    const getShardData = <Data>(shardName: ShardName): Data[] =>
        shards.filter(({ name }) => name === shardName).map(({ data }) => data as Data);
    return {
        records: {
            entries: getShardData<LedgerRecords["entries"]>("entries").flat(),
            chips: getShardData<LedgerRecords["chips"]>("chips").flat(),
            attachments: getShardData<LedgerRecords["attachments"]>("attachments").flat(),
            fixedSnapshots: getShardData<LedgerRecords["fixedSnapshots"]>("snapshots").flat(),
        },
        settings: getShardData<DecodedShards["settings"]>("settings")[0],
        latestRates: getShardData<DecodedShards["latestRates"]>("rates")[0],
        manifestKeys: getShardData<DecodedShards["manifestKeys"]>("manifest")[0],
        unreadableTexts,
        hasNewerFormat,
    };
};
