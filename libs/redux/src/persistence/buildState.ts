import { createDefaultSettings, type DeviceLocale } from "@gigtally/core";
import type { EntityState } from "@reduxjs/toolkit";
import { ratesSlice } from "../rates/slice";
import type { DecodedShards } from "./decodeShards";
import type { PersistedState } from "./shardLayout";

const buildEntityState = <T extends { id: string }>(records: readonly T[]): EntityState<T, string> => {
    const entities: Record<string, T> = {};
    for (const record of records) {
        entities[record.id] = record;
    }
    return { ids: records.map((record) => record.id), entities };
};

/** Without stored settings, the language and the reference currency follow locale. */
export const buildState = (
    { records, settings, latestRates }: Pick<DecodedShards, "records" | "settings" | "latestRates">,
    locale: DeviceLocale
): PersistedState => ({
    entries: buildEntityState(records.entries),
    chips: buildEntityState(records.chips),
    attachments: buildEntityState(records.attachments),
    rates: {
        ...(latestRates ?? ratesSlice.getInitialState()),
        fixedSnapshots: Object.fromEntries(records.fixedSnapshots.map((snapshot) => [snapshot.date, snapshot])),
    },
    settings: settings ?? createDefaultSettings(locale),
});
