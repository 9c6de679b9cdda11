import type { LedgerRecords } from "@gigtally/core";
import { createEntityAdapter, createSlice, type EntityState, type Slice } from "@reduxjs/toolkit";
import { recordsUpserted } from "./actions";

/** Returns a slice that stores the records that getRecords picks from each recordsUpserted action. */
export const createRecordSlice = <T extends { id: string }>(
    name: string,
    getRecords: (records: Partial<LedgerRecords>) => T[] | undefined
): Slice<EntityState<T, string>> => {
    const adapter = createEntityAdapter<T, string>({ selectId: (record) => record.id });
    return createSlice({
        name,
        initialState: adapter.getInitialState(),
        reducers: {},
        extraReducers: (builder) => {
            builder.addCase(recordsUpserted, (state, { payload }) => {
                adapter.setMany(state as EntityState<T, string>, getRecords(payload) ?? []);
            });
        },
    });
};
