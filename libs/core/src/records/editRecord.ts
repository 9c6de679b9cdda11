import type { IsoTimestamp } from "../dates";

/** The field timestamp of a default value that each device creates for itself. */
export const EPOCH_TIMESTAMP: IsoTimestamp = new Date(0).toISOString();

/** A record that merges field by field. */
export interface TimestampedRecord {
    id: string;
    createdAt: IsoTimestamp;
    /** Never earlier than createdAt or any value of fieldUpdatedAt. */
    updatedAt: IsoTimestamp;
    /** Has only the fields edited since creation. The timestamp of any other field is createdAt. */
    fieldUpdatedAt: Record<string, IsoTimestamp>;
}

/** Returns now, or 1 ms after the latest updatedAt of records if a clock that was ahead wrote it. */
export const getEditTimestamp = (records: readonly TimestampedRecord[], now: IsoTimestamp): IsoTimestamp =>
    new Date(Math.max(Date.parse(now), ...records.map((record) => Date.parse(record.updatedAt) + 1))).toISOString();

/** Applies changes and gives each of its fields a timestamp later than the one that it replaces. */
export const editRecord = <T extends TimestampedRecord>(record: T, changes: Partial<T>, now: IsoTimestamp): T => {
    const fields = Object.keys(changes);
    if (fields.length === 0) {
        return record;
    }
    const updatedAt = getEditTimestamp([record], now);
    const timestamps = Object.fromEntries(fields.map((field) => [field, updatedAt]));
    return { ...record, ...changes, updatedAt, fieldUpdatedAt: { ...record.fieldUpdatedAt, ...timestamps } };
};
