import type { IsoDate } from "../dates";
import type { TimestampedRecord } from "../records";

export const ENTRY_KINDS = ["income", "expense", "barter"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** In pipeline order. */
export const ENTRY_STATUSES = ["pitched", "in_progress", "awaiting", "paid"] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const RATE_MODES = ["live", "fixed"] as const;
export type RateMode = (typeof RATE_MODES)[number];

export const LEAD_DAYS_OPTIONS = [7, 3, 1, 0] as const;
export type LeadDays = (typeof LEAD_DAYS_OPTIONS)[number];

/** The fields that the entry form sets. */
export interface EntryFields {
    kind: EntryKind;
    name: string;
    autoNamed: boolean;
    /** Major units as a decimal string: "12.5" is 12 euros 50. Null counts as 0. */
    amountMinor: string | null;
    currency: string;
    rateMode: RateMode;
    /** Null unless kind is "income". */
    status: EntryStatus | null;
    platformId: string | null;
    typeId: string | null;
    categoryId: string | null;
    earnedDate: IsoDate;
    deadline: IsoDate | null;
    expectedPayDate: IsoDate | null;
    paidDate: IsoDate | null;
    notes: string;
    /** Null if the deadline reminder is off. */
    deadlineLeadDays: LeadDays | null;
    /** Null if the payment reminder is off. */
    paymentLeadDays: LeadDays | null;
}

export interface FixedRateFields {
    /** Units of the entry's currency per EUR. */
    fixedRate: string | null;
    /** The date of the snapshot that fixedRate was read from. */
    fixedRateDate: IsoDate | null;
    /** True until the snapshot for earnedDate has been fetched. */
    fixedRateProvisional: boolean;
}

export interface Entry extends TimestampedRecord, EntryFields, FixedRateFields {
    /** The n of the auto-name "Case #n": the count of entries ever created, assigned once. */
    caseNumber: number;
    deleted: boolean;
}

/** Fields that are only valid together. An edit writes a unit whole, and a merge takes it from one side. */
export const ENTRY_FIELD_UNITS: readonly (readonly (keyof Entry)[])[] = [
    ["kind", "status", "paidDate"],
    ["amountMinor", "currency"],
    ["name", "autoNamed"],
    ["earnedDate", "rateMode", "fixedRateDate", "fixedRateProvisional"],
];
