import { buildAttachment, buildEntry, buildRecords } from "@gigtally/test/builders";
import { ZodError } from "zod";
import { parseLedgerRecords } from "./recordsSchema";

it("keeps unknown fields", async () => {
    const records = buildRecords({ entries: [buildEntry({ invoiceNumber: 7 })] });

    expect(await parseLedgerRecords(records)).toEqual(records);
});

it("accepts a combination of fields that the form would refuse", async () => {
    await expect(
        parseLedgerRecords(
            buildRecords({ entries: [buildEntry({ kind: "expense", amountMinor: null, deadline: "2024-05-10" })] })
        )
    ).resolves.toHaveProperty("entries.length", 1);
});

it.each([
    { amountMinor: "0x10" },
    { fixedRate: "0" },
    { earnedDate: "2024-02-30" },
    { currency: "usd" },
    { id: "../a" },
])("rejects an entry with %j", async (fields) => {
    await expect(parseLedgerRecords(buildRecords({ entries: [buildEntry(fields)] }))).rejects.toBeInstanceOf(ZodError);
});

it("rejects an attachment whose localUri is outside the receipts directory", async () => {
    const attachment = { ...buildAttachment(buildEntry()), localUri: "backups/ledger.json" };

    await expect(parseLedgerRecords(buildRecords({ attachments: [attachment] }))).rejects.toBeInstanceOf(ZodError);
});
