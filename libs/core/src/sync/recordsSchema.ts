import { z } from "zod";
import { getReceiptPath } from "../attachments";
import { CHIP_KINDS } from "../chips";
import { mapInBatches } from "../collections";
import { ENTRY_KINDS, ENTRY_STATUSES, LEAD_DAYS_OPTIONS, RATE_MODES } from "../entries";
import { currencySchema, positiveDecimalSchema } from "../money";
import { BASE_CURRENCY } from "../rates";
import type { LedgerRecords } from "../records";

const idSchema = z.guid();
const dateSchema = z.iso.date();
const timestampSchema = z.iso.datetime();
const leadDaysSchema = z.literal(LEAD_DAYS_OPTIONS).nullable();

const timestampedRecordSchema = z.looseObject({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    fieldUpdatedAt: z.record(z.string(), timestampSchema),
});

const entrySchema = timestampedRecordSchema.extend({
    kind: z.enum(ENTRY_KINDS),
    name: z.string(),
    autoNamed: z.boolean(),
    caseNumber: z.int(),
    amountMinor: positiveDecimalSchema.nullable(),
    currency: currencySchema,
    rateMode: z.enum(RATE_MODES),
    fixedRate: positiveDecimalSchema.nullable(),
    fixedRateDate: dateSchema.nullable(),
    fixedRateProvisional: z.boolean(),
    status: z.enum(ENTRY_STATUSES).nullable(),
    platformId: idSchema.nullable(),
    typeId: idSchema.nullable(),
    categoryId: idSchema.nullable(),
    earnedDate: dateSchema,
    deadline: dateSchema.nullable(),
    expectedPayDate: dateSchema.nullable(),
    paidDate: dateSchema.nullable(),
    notes: z.string(),
    deadlineLeadDays: leadDaysSchema,
    paymentLeadDays: leadDaysSchema,
    deleted: z.boolean(),
});

const chipSchema = timestampedRecordSchema.extend({
    kind: z.enum(CHIP_KINDS),
    label: z.string(),
    sortIndex: z.int(),
    archived: z.boolean(),
});

const attachmentSchema = z
    .looseObject({
        id: idSchema,
        entryId: idSchema,
        localUri: z.string(),
        mime: z.string(),
        bytes: z.int(),
        createdAt: timestampSchema,
        deleted: z.boolean(),
    })
    .refine(({ id, localUri }) => localUri === getReceiptPath(id), "localUri is not the receipt path of id");

const snapshotSchema = z.looseObject({
    date: dateSchema,
    base: z.literal(BASE_CURRENCY),
    rates: z.record(currencySchema, positiveDecimalSchema),
    fetchedAt: timestampSchema,
});

const parseList = async <Item>(itemSchema: z.ZodType<Item>, list: unknown): Promise<Item[]> => {
    const batches = await mapInBatches(z.array(z.unknown()).parse(list), (batch) =>
        batch.map((item) => itemSchema.parse(item))
    );
    return batches.flat();
};

/**
 * Rejects unless data is a LedgerRecords value. It checks field types only, because a merge can combine fields that
 * the form would refuse, and it keeps unknown fields.
 */
export const parseLedgerRecords = async (data: Record<string, unknown>): Promise<LedgerRecords> => ({
    entries: await parseList(entrySchema, data.entries),
    chips: await parseList(chipSchema, data.chips),
    attachments: await parseList(attachmentSchema, data.attachments),
    fixedSnapshots: await parseList(snapshotSchema, data.fixedSnapshots),
});
