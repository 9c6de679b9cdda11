import isEqual from "fast-deep-equal";
import { type Attachment, inheritEntryDeletion } from "../attachments";
import { type Entry, ENTRY_FIELD_UNITS } from "../entries";
import { getEuroRate, type RateSnapshot } from "../rates";
import type { LedgerRecords } from "../records";
import { compareStrings } from "../text";
import { compareCanonicalJson, mergeFields } from "./mergeFields";

const getRecordId = (record: { id: string }): string => record.id;
const getSnapshotDate = (snapshot: RateSnapshot): string => snapshot.date;

/** Records are immutable and each sync compares the same pairs again, so an equal pair is compared only once. */
const equalRecords = new WeakMap<object, object>();

const isEqualRecord = (record: object, otherRecord: object | undefined): boolean => {
    if (otherRecord === undefined || record === otherRecord) {
        return record === otherRecord;
    }
    const areEqual = equalRecords.get(record) === otherRecord || isEqual(record, otherRecord);
    if (areEqual) {
        equalRecords.set(record, otherRecord);
    }
    return areEqual;
};

const preferTombstone = <T extends Entry | Attachment>(left: T, right: T): T =>
    (Number(left.deleted) - Number(right.deleted) || compareCanonicalJson(left, right)) >= 0 ? left : right;

const preferEarlierFetch = (left: RateSnapshot, right: RateSnapshot): RateSnapshot =>
    (compareStrings(left.fetchedAt, right.fetchedAt) || compareCanonicalJson(left, right)) <= 0 ? left : right;

const mergeEntries = (left: Entry, right: Entry): Entry => {
    if (left.deleted || right.deleted) {
        return preferTombstone(left, right);
    }
    const merged = mergeFields(left, right, ENTRY_FIELD_UNITS);
    // currency and fixedRateDate can come from different sides, and then neither side's fixedRate applies.
    const rateSide = [left, right].find(
        (side) => side.currency === merged.currency && side.fixedRateDate === merged.fixedRateDate
    );
    return { ...merged, fixedRate: rateSide?.fixedRate ?? null };
};

const mergeByKey = <T extends object>(
    recordLists: readonly (readonly T[])[],
    getKey: (record: T) => string,
    mergeVersions: (left: T, right: T) => T
): Map<string, T> => {
    const mergedRecords = new Map<string, T>();
    for (const records of recordLists) {
        for (const record of records) {
            const key = getKey(record);
            const existingRecord = mergedRecords.get(key);
            if (existingRecord === undefined) {
                mergedRecords.set(key, record);
            } else if (!isEqualRecord(existingRecord, record)) {
                mergedRecords.set(key, mergeVersions(existingRecord, record));
            }
        }
    }
    return mergedRecords;
};

const rereadFixedRate = (entry: Entry, snapshots: ReadonlyMap<string | null, RateSnapshot>): Entry => {
    const snapshot = snapshots.get(entry.fixedRateDate);
    if (snapshot === undefined || entry.deleted) {
        return entry;
    }
    const fixedRate = getEuroRate(entry.currency, snapshot.rates);
    return fixedRate === entry.fixedRate ? entry : { ...entry, fixedRate };
};

/** Commutative, associative and idempotent. */
export const mergeRecords = (recordSets: readonly LedgerRecords[]): LedgerRecords => {
    const getLists = <Key extends keyof LedgerRecords>(key: Key): LedgerRecords[Key][] =>
        recordSets.map((records) => records[key]);
    const snapshots = mergeByKey(getLists("fixedSnapshots"), getSnapshotDate, preferEarlierFetch);
    const entries = mergeByKey(getLists("entries"), getRecordId, mergeEntries);
    const attachments = mergeByKey(getLists("attachments"), getRecordId, preferTombstone);
    return {
        entries: [...entries.values()].map((entry) => rereadFixedRate(entry, snapshots)),
        chips: [...mergeByKey(getLists("chips"), getRecordId, mergeFields).values()],
        attachments: [...attachments.values()].map((attachment) =>
            inheritEntryDeletion(attachment, entries.get(attachment.entryId))
        ),
        fixedSnapshots: [...snapshots.values()],
    };
};

const filterChanged = <T extends object>(
    records: readonly T[],
    baseRecords: readonly T[],
    getKey: (record: T) => string
): T[] => {
    const baseByKey = new Map(baseRecords.map((record) => [getKey(record), record]));
    return records.filter((record) => !isEqualRecord(record, baseByKey.get(getKey(record))));
};

/** Returns the members of records that baseRecords lacks or holds with another value. */
export const getChangedRecords = (records: LedgerRecords, baseRecords: LedgerRecords): LedgerRecords => ({
    entries: filterChanged(records.entries, baseRecords.entries, getRecordId),
    chips: filterChanged(records.chips, baseRecords.chips, getRecordId),
    attachments: filterChanged(records.attachments, baseRecords.attachments, getRecordId),
    fixedSnapshots: filterChanged(records.fixedSnapshots, baseRecords.fixedSnapshots, getSnapshotDate),
});
