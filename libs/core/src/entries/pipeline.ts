import type { IsoDate, IsoTimestamp } from "../dates";
import { editRecord } from "../records";
import { type Entry, ENTRY_STATUSES, type EntryStatus } from "./types";

export type StatusChange = { status: "paid"; paidDate: IsoDate } | { status: Exclude<EntryStatus, "paid"> };

/** Returns true if toStatus is "paid" or at most one step from fromStatus. A null fromStatus allows any status. */
export const canMoveStatus = (fromStatus: EntryStatus | null, toStatus: EntryStatus): boolean =>
    fromStatus === null ||
    toStatus === "paid" ||
    Math.abs(ENTRY_STATUSES.indexOf(fromStatus) - ENTRY_STATUSES.indexOf(toStatus)) <= 1;

export const isValidPaidDate = (paidDate: IsoDate, today: IsoDate): boolean => paidDate <= today;

export const moveStatus = (entry: Entry, change: StatusChange, today: IsoDate, now: IsoTimestamp): Entry => {
    if (entry.kind !== "income" || !canMoveStatus(entry.status, change.status)) {
        throw new RangeError(`status of ${entry.kind} entry cannot move from ${entry.status} to ${change.status}`);
    }
    const paidDate = change.status === "paid" ? change.paidDate : null;
    if (paidDate !== null && !isValidPaidDate(paidDate, today)) {
        throw new RangeError(`paidDate ${paidDate} is after today ${today}`);
    }
    return editRecord(entry, { kind: entry.kind, status: change.status, paidDate }, now);
};

/** The step forward from each unpaid status, or null if that step is "paid", which needs a date. */
export const NEXT_UNPAID_STATUSES = { pitched: "in_progress", in_progress: "awaiting", awaiting: null } as const;
