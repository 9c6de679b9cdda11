import type { IsoDate } from "../dates";
import { createDecimal, roundAmount } from "../money";
import type { EntryFields, EntryStatus } from "./types";

/** The entry form's values. It keeps the values of fields that the current kind hides. */
export interface EntryDraft extends Omit<EntryFields, "amountMinor" | "autoNamed" | "status"> {
    amountText: string;
    status: EntryStatus;
}

export type OptionalDateField = "deadline" | "expectedPayDate" | "paidDate";

const DEFAULT_STATUS: EntryStatus = "in_progress";

export const createEmptyDraft = (today: IsoDate, refCurrency: string): EntryDraft => ({
    kind: "income",
    name: "",
    amountText: "",
    currency: refCurrency,
    rateMode: "fixed",
    status: DEFAULT_STATUS,
    platformId: null,
    typeId: null,
    categoryId: null,
    earnedDate: today,
    deadline: null,
    expectedPayDate: null,
    paidDate: today,
    notes: "",
    deadlineLeadDays: null,
    paymentLeadDays: null,
});

export const createDraftFromEntry = (entry: EntryFields, today: IsoDate, decimalSeparator: string): EntryDraft => ({
    kind: entry.kind,
    name: entry.autoNamed ? "" : entry.name,
    amountText:
        entry.amountMinor === null
            ? ""
            : roundAmount(createDecimal(entry.amountMinor), entry.currency).replace(".", decimalSeparator),
    currency: entry.currency,
    rateMode: entry.rateMode,
    status: entry.status ?? DEFAULT_STATUS,
    platformId: entry.platformId,
    typeId: entry.typeId,
    categoryId: entry.categoryId,
    earnedDate: entry.earnedDate,
    deadline: entry.deadline,
    expectedPayDate: entry.expectedPayDate,
    paidDate: entry.paidDate ?? today,
    notes: entry.notes,
    deadlineLeadDays: entry.deadlineLeadDays,
    paymentLeadDays: entry.paymentLeadDays,
});

/** Returns the dates besides earnedDate that an entry with this kind and status can have. */
export const getOptionalDateFields = ({ kind, status }: Pick<EntryFields, "kind" | "status">): OptionalDateField[] => {
    if (kind === "income") {
        return status === "paid" ? ["deadline", "expectedPayDate", "paidDate"] : ["deadline", "expectedPayDate"];
    }
    return kind === "barter" ? ["deadline"] : [];
};
