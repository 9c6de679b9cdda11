import stringifyCanonically from "fast-json-stable-stringify";
import { EPOCH_TIMESTAMP, type TimestampedRecord } from "../records";
import { compareStrings } from "../text";

type FieldUnit = readonly string[];

/** One record's version of a unit of fields. */
interface UnitVersion {
    values: Record<string, unknown>;
    fieldUpdatedAt: Record<string, string>;
    /** Empty if the unit is unedited. That ranks like createdAt, since every edit is later than createdAt. */
    timestamp: string;
    createdAt: string;
}

const METADATA_FIELDS = ["id", "createdAt", "updatedAt", "fieldUpdatedAt"];

export const compareCanonicalJson = (left: unknown, right: unknown): number =>
    compareStrings(stringifyCanonically(left), stringifyCanonically(right));

const pickFields = <Value>(source: Record<string, Value>, unit: FieldUnit): Record<string, Value> =>
    Object.fromEntries(unit.filter((field) => field in source).map((field) => [field, source[field] as Value]));

const getUnitVersion = (record: TimestampedRecord, unit: FieldUnit): UnitVersion => {
    const fieldUpdatedAt = pickFields(record.fieldUpdatedAt, unit);
    const timestamp = Object.values(fieldUpdatedAt).sort().pop() ?? "";
    return { values: pickFields<unknown>({ ...record }, unit), fieldUpdatedAt, timestamp, createdAt: record.createdAt };
};

const isFinalRate = (version: UnitVersion): boolean => version.values.fixedRateProvisional === false;

/** Returns a positive number if left wins. */
const compareUnitVersions = (left: UnitVersion, right: UnitVersion): number =>
    compareStrings(left.timestamp, right.timestamp) ||
    Object.keys(left.values).length - Object.keys(right.values).length ||
    Number(isFinalRate(left)) - Number(isFinalRate(right)) ||
    // A merge changes createdAt, so using it between two edits would make the merge depend on its order.
    (left.timestamp === EPOCH_TIMESTAMP ? compareStrings(right.createdAt, left.createdAt) : 0) ||
    compareCanonicalJson([left.values, left.fieldUpdatedAt], [right.values, right.fieldUpdatedAt]);

/** Merges two versions of one record. A field outside fieldUnits, known or not, is a unit of its own. */
export const mergeFields = <T extends TimestampedRecord>(
    left: T,
    right: T,
    fieldUnits: readonly FieldUnit[] = []
): T => {
    const groupedFields = new Set([...METADATA_FIELDS, ...fieldUnits.flat()]);
    const singleFields = Object.keys({ ...left, ...right }).filter((field) => !groupedFields.has(field));
    const mergedRecord: T = {
        ...left,
        createdAt: left.createdAt < right.createdAt ? left.createdAt : right.createdAt,
        updatedAt: left.updatedAt > right.updatedAt ? left.updatedAt : right.updatedAt,
        fieldUpdatedAt: {},
    };
    for (const unit of [...fieldUnits, ...singleFields.map((field) => [field])]) {
        const leftVersion = getUnitVersion(left, unit);
        const rightVersion = getUnitVersion(right, unit);
        const winner = compareUnitVersions(leftVersion, rightVersion) >= 0 ? leftVersion : rightVersion;
        Object.assign(mergedRecord, winner.values);
        Object.assign(mergedRecord.fieldUpdatedAt, winner.fieldUpdatedAt);
    }
    return mergedRecord;
};
