import { DateTime } from "luxon";
import { memoizeResults } from "../collections";
import { addDays, type IsoDate, type IsoTimestamp } from "../dates";
import type { Entry, EntryDraft, LeadDays } from "../entries";
import { compareStrings } from "../text";

const REMINDER_HOUR = 9;

export const REMINDER_KINDS = ["deadline", "payment"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The Entry fields that define a reminder of each kind. */
export const REMINDER_FIELDS = {
    deadline: { dateField: "deadline", leadDaysField: "deadlineLeadDays" },
    payment: { dateField: "expectedPayDate", leadDaysField: "paymentLeadDays" },
} as const;

export interface Reminder {
    /** Also the id of the OS notification. */
    id: string;
    entry: Entry;
    kind: ReminderKind;
    dueDate: IsoDate;
    fireAt: IsoTimestamp;
}

/** Returns 9:00 in timeZone, leadDays calendar days before dueDate. */
export const getReminderTime = memoizeResults((dueDate: IsoDate, leadDays: LeadDays, timeZone: string): IsoTimestamp =>
    DateTime.fromISO(addDays(dueDate, -leadDays), { zone: timeZone })
        .set({ hour: REMINDER_HOUR })
        .toJSDate()
        .toISOString()
);

/** Returns the reminders of unpaid entries that fire today or later, soonest first. */
export const deriveReminders = (entries: readonly Entry[], today: IsoDate, timeZone: string): Reminder[] => {
    const unpaidEntries = entries.filter((entry) => entry.status !== "paid");
    return REMINDER_KINDS.flatMap((kind) =>
        unpaidEntries.flatMap((entry) => {
            const dueDate = entry[REMINDER_FIELDS[kind].dateField];
            const leadDays = entry[REMINDER_FIELDS[kind].leadDaysField];
            if (dueDate === null || leadDays === null || dueDate < addDays(today, leadDays)) {
                return [];
            }
            return {
                id: `${entry.id}:${kind}`,
                entry,
                kind,
                dueDate,
                fireAt: getReminderTime(dueDate, leadDays, timeZone),
            };
        })
    ).sort((left, right) => compareStrings(left.fireAt, right.fireAt) || compareStrings(left.id, right.id));
};

export type ReminderState =
    | { state: "needsDate" | "off" | "paid" | "passed" }
    | { state: "scheduled"; fireAt: IsoTimestamp };

/** Returns when the reminder of kind would fire if draft were saved at now, or why it would not. */
export const getReminderState = (
    draft: EntryDraft,
    kind: ReminderKind,
    now: IsoTimestamp,
    timeZone: string
): ReminderState => {
    const dueDate = draft[REMINDER_FIELDS[kind].dateField];
    const leadDays = draft[REMINDER_FIELDS[kind].leadDaysField];
    if (dueDate === null || leadDays === null) {
        return { state: dueDate === null ? "needsDate" : "off" };
    }
    if (draft.kind === "income" && draft.status === "paid") {
        return { state: "paid" };
    }
    const fireAt = getReminderTime(dueDate, leadDays, timeZone);
    return fireAt > now ? { state: "scheduled", fireAt } : { state: "passed" };
};
