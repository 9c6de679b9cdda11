import { buildAttachment, buildEntry, buildRecords } from "@gigtally/test/builders";
import { ledgerRecordsSchema } from "./recordsSchema";

it("keeps unknown fields", () => {
    const records = buildRecords({ entries: [buildEntry({ invoiceNumber: 7 })] });

    expect(ledgerRecordsSchema.parse(records)).toEqual(records);
});

it("accepts a combination of fields that the form would refuse", () => {
    expect(
        ledgerRecordsSchema.safeParse(
            buildRecords({ entries: [buildEntry({ kind: "expense", amountMinor: null, deadline: "2024-05-10" })] })
        ).success
    ).toBe(true);
});

it.each([
    { amountMinor: "0x10" },
    { fixedRate: "0" },
    { earnedDate: "2024-02-30" },
    { currency: "usd" },
    { id: "../a" },
])("rejects an entry with %j", (fields) => {
    expect(ledgerRecordsSchema.safeParse(buildRecords({ entries: [buildEntry(fields)] })).success).toBe(false);
});

it("rejects an attachment whose localUri is outside the receipts directory", () => {
    const attachment = { ...buildAttachment(buildEntry()), localUri: "backups/ledger.json" };

    expect(ledgerRecordsSchema.safeParse(buildRecords({ attachments: [attachment] })).success).toBe(false);
});
