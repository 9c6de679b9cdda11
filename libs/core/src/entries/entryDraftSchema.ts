import { z } from "zod";
import type { IsoDate } from "../dates";
import { type AmountError, parseAmountInput } from "../money";
import { countCharacters } from "../text";
import { getChipKinds } from "./autoName";
import { type EntryDraft, getOptionalDateFields } from "./entryDraft";
import { canMoveStatus, isValidPaidDate } from "./pipeline";
import { ENTRY_KINDS, ENTRY_STATUSES, type EntryFields, LEAD_DAYS_OPTIONS, RATE_MODES } from "./types";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

/** The message of each issue that the schema reports. */
export type DraftError =
    | `amount.${AmountError}`
    | "name.tooLong"
    | "notes.tooLong"
    | "status.skipsStep"
    | "paidDate.required"
    | "paidDate.inFuture";

export interface DraftContext {
    today: IsoDate;
    decimalSeparator: string;
    /** The entry as it was when the form opened, or null for a new entry. */
    initialEntry: EntryFields | null;
}

const draftSchema = z.object({
    kind: z.enum(ENTRY_KINDS),
    name: z.string().trim(),
    amountText: z.string().trim(),
    currency: z.string(),
    rateMode: z.enum(RATE_MODES),
    status: z.enum(ENTRY_STATUSES),
    platformId: z.string().nullable(),
    typeId: z.string().nullable(),
    categoryId: z.string().nullable(),
    earnedDate: z.iso.date(),
    deadline: z.iso.date().nullable(),
    expectedPayDate: z.iso.date().nullable(),
    paidDate: z.iso.date().nullable(),
    notes: z.string().trim(),
    deadlineLeadDays: z.literal(LEAD_DAYS_OPTIONS).nullable(),
    paymentLeadDays: z.literal(LEAD_DAYS_OPTIONS).nullable(),
});

/** Clears the values that draft.kind and draft.status hide. */
const getVisibleFields = (draft: EntryDraft, amountMinor: string | null): EntryFields => {
    const chipKinds = getChipKinds(draft.kind);
    const dateFields = getOptionalDateFields(draft);
    const deadline = dateFields.includes("deadline") ? draft.deadline : null;
    const expectedPayDate = dateFields.includes("expectedPayDate") ? draft.expectedPayDate : null;
    return {
        kind: draft.kind,
        name: draft.name,
        autoNamed: draft.name === "",
        amountMinor,
        currency: draft.currency,
        rateMode: draft.rateMode,
        status: draft.kind === "income" ? draft.status : null,
        platformId: chipKinds.includes("platform") ? draft.platformId : null,
        typeId: chipKinds.includes("income_type") ? draft.typeId : null,
        categoryId: chipKinds.includes("expense_category") ? draft.categoryId : null,
        earnedDate: draft.earnedDate,
        deadline,
        expectedPayDate,
        paidDate: dateFields.includes("paidDate") ? draft.paidDate : null,
        notes: draft.notes,
        deadlineLeadDays: deadline === null ? null : draft.deadlineLeadDays,
        paymentLeadDays: expectedPayDate === null ? null : draft.paymentLeadDays,
    };
};

/** Validates a draft and outputs its fields. If autoNamed is true, name is still empty. */
export const createEntryDraftSchema = ({
    today,
    decimalSeparator,
    initialEntry,
}: DraftContext): z.ZodType<EntryFields, EntryDraft> =>
    draftSchema.transform((draft, context) => {
        const addError = (field: keyof EntryDraft, message: DraftError): void =>
            context.addIssue({ code: "custom", path: [field], message });

        const parsedAmount = parseAmountInput(draft.amountText, draft.currency, decimalSeparator);
        const isUnvaluedBarter = draft.kind === "barter" && draft.amountText === "";
        if ("error" in parsedAmount && !isUnvaluedBarter) {
            addError("amountText", `amount.${parsedAmount.error}`);
        }
        const fields = getVisibleFields(draft, "amount" in parsedAmount ? parsedAmount.amount : null);
        const { name, notes, status, paidDate } = fields;
        if (countCharacters(name) > MAX_NAME_LENGTH) {
            addError("name", "name.tooLong");
        }
        if (status !== null && !canMoveStatus(initialEntry?.status ?? null, status)) {
            addError("status", "status.skipsStep");
        }
        if (status === "paid" && paidDate === null) {
            addError("paidDate", "paidDate.required");
        }
        // A stored paidDate can be tomorrow after travelling west, and must not block other edits.
        if (paidDate !== null && paidDate !== initialEntry?.paidDate && !isValidPaidDate(paidDate, today)) {
            addError("paidDate", "paidDate.inFuture");
        }
        if (countCharacters(notes) > MAX_NOTES_LENGTH) {
            addError("notes", "notes.tooLong");
        }
        return fields;
    });
