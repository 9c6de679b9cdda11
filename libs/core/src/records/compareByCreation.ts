import { compareStrings } from "../text";
import type { TimestampedRecord } from "./editRecord";

type CreatedRecord = Pick<TimestampedRecord, "id" | "createdAt">;

/** Orders records by createdAt, then id. */
export const compareByCreation = (left: CreatedRecord, right: CreatedRecord): number =>
    compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
