import { buildChip, buildContext, buildEntry, buildSnapshot, indexById } from "@gigtally/test/builders";
import fc from "fast-check";
import Papa from "papaparse";
import { CSV_HEADER, formatCsvRows } from "./csv";

const exportRow = (fields, chips = []) => {
    const context = {
        conversion: buildContext({ latestSnapshot: buildSnapshot() }),
        chipsById: indexById(chips),
        attachmentsByEntryId: new Map(),
    };
    return Papa.parse(CSV_HEADER + formatCsvRows([buildEntry(fields)], context), {
        header: true,
        delimiter: ",",
        newline: "\r\n",
    }).data[0];
};

it("starts with a BOM and the documented columns", () => {
    expect(CSV_HEADER).toBe(
        "\uFEFFid,kind,name,autoNamed,amountMinor,currency,rateMode,fixedRate,fixedRateDate,status,platformId,typeId," +
            "categoryId,earnedDate,deadline,expectedPayDate,paidDate,notes,createdAt,updatedAt,deleted,receiptFiles," +
            "platform,incomeType,expenseCategory,refCurrency,refAmount,rateDate,netRefAmount\r\n"
    );
});

it.each([
    [{ currency: "USD" }, "92.59", "2024-05-10", "92.59"],
    [{ kind: "expense" }, "100.00", "", "-100.00"],
    [{ status: "pitched" }, "100.00", "", ""],
    [{ kind: "barter", amountMinor: null }, "", "", ""],
    [{ currency: "TWD" }, "", "", ""],
])("gives %j refAmount %j, rateDate %j and netRefAmount %j", (fields, refAmount, rateDate, netRefAmount) => {
    expect(exportRow(fields)).toMatchObject({ refAmount, rateDate, netRefAmount });
});

it.each(["=1+1", "+81 3", "-5", "@home", "\t=1", "＝1", "=A1\nsecond line"])(
    "keeps the user text %j from being a formula",
    (text) => {
        const chip = buildChip({ label: text });

        expect(exportRow({ name: text, notes: text, platformId: chip.id }, [chip])).toMatchObject({
            name: `'${text}`,
            notes: `'${text}`,
            platform: `'${text}`,
        });
    }
);

it.each(["a;=1", "a\t=1"])("quotes %j, which a spreadsheet could split", (name) => {
    const context = { conversion: buildContext(), chipsById: {}, attachmentsByEntryId: new Map() };

    expect(formatCsvRows([buildEntry({ name })], context)).toContain(`,"${name}",`);
});

it("round-trips any other text", () => {
    const text = fc.string({ unit: fc.constantFrom("a", "動", "🎬", '"', ",", ";", " ", "\n", "\r", "\r\n", "'") });

    fc.assert(
        fc.property(text, text, (name, notes) => expect(exportRow({ name, notes })).toMatchObject({ name, notes })),
        { seed: 1, numRuns: 300 }
    );
});
