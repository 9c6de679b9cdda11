import { addDays, type IsoDate } from "../dates";
import { type ConversionContext, sumEntries, type Total } from "../rates";
import { isLateToPay } from "./cardFlags";
import { sortEntries } from "./sortEntries";
import type { Entry } from "./types";

const UPCOMING_DAYS = 7;
const AWAITING_GROUP_NAMES = ["late", "upcoming", "later"] as const;

export type AwaitingGroupName = (typeof AWAITING_GROUP_NAMES)[number];

export interface AwaitingGroup {
    name: AwaitingGroupName;
    entries: Entry[];
    total: Total;
}

/** Returns the non-empty groups, each ordered by expectedPayDate with undated entries last. */
export const groupAwaitingEntries = (
    awaitingEntries: readonly Entry[],
    today: IsoDate,
    context: ConversionContext
): AwaitingGroup[] => {
    const lastUpcomingDate = addDays(today, UPCOMING_DAYS);
    const getGroupName = (entry: Entry): AwaitingGroupName => {
        if (isLateToPay(entry, today)) {
            return "late";
        }
        return entry.expectedPayDate !== null && entry.expectedPayDate <= lastUpcomingDate ? "upcoming" : "later";
    };
    const sortedEntries = sortEntries(awaitingEntries, { field: "expectedPayDate", dir: "asc" }, context);
    return AWAITING_GROUP_NAMES.map((name) => {
        const entries = sortedEntries.filter((entry) => getGroupName(entry) === name);
        return { name, entries, total: sumEntries(entries, context) };
    }).filter((group) => group.entries.length > 0);
};

export type ChaseWording = "late" | "notYetDue" | "undated";

export const getChaseWording = (entry: Entry, today: IsoDate): ChaseWording => {
    if (entry.expectedPayDate === null) {
        return "undated";
    }
    return isLateToPay(entry, today) ? "late" : "notYetDue";
};
