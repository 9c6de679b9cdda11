import { buildEntry, buildEntryFields, TODAY } from "@gigtally/test/builders";
import { createDraftFromEntry, createEmptyDraft } from "./entryDraft";
import { createEntryDraftSchema } from "./entryDraftSchema";

const parseDraft = (overrides, initialEntry = null) =>
    createEntryDraftSchema({ today: TODAY, decimalSeparator: ",", initialEntry }).safeParse({
        ...createEmptyDraft(TODAY, "EUR"),
        amountText: "10",
        ...overrides,
    });

it.each(
    [
        [{ amountText: "" }, "amount.required"],
        [{ kind: "barter", amountText: "abc" }, "amount.invalidFormat"],
        [{ name: "名".repeat(81) }, "name.tooLong"],
        [{ notes: "n".repeat(2001) }, "notes.tooLong"],
        [{ status: "paid", paidDate: null }, "paidDate.required"],
        [{ status: "paid", paidDate: "2024-05-11" }, "paidDate.inFuture"],
    ].map(([draft, message]) => ({ draft, message }))
)("reports $message", ({ draft, message }) => {
    expect(parseDraft(draft).error.issues).toMatchObject([{ message }]);
});

it("reports an edit that skips a status", () => {
    expect(parseDraft({ status: "awaiting" }, buildEntry({ status: "pitched" })).error.issues).toMatchObject([
        { message: "status.skipsStep" },
    ]);
});

it("accepts a name of 80 emoji", () => {
    expect(parseDraft({ name: "🎬".repeat(80) }).success).toBe(true);
});

it("accepts a stored paidDate that a change of time zone has put in the future", () => {
    const payment = { status: "paid", paidDate: "2024-05-11" };

    expect(parseDraft(payment, buildEntry(payment)).success).toBe(true);
});

describe("with every field filled", () => {
    const draft = {
        status: "paid",
        platformId: "p",
        typeId: "t",
        categoryId: "c",
        deadline: TODAY,
        expectedPayDate: TODAY,
        deadlineLeadDays: 1,
        paymentLeadDays: 3,
    };
    const noPayment = { status: null, expectedPayDate: null, paidDate: null, paymentLeadDays: null };

    it("keeps only the category of an expense", () => {
        expect(parseDraft({ ...draft, kind: "expense" }).data).toMatchObject({
            ...noPayment,
            platformId: null,
            typeId: null,
            categoryId: "c",
            deadline: null,
            deadlineLeadDays: null,
        });
    });

    it("keeps the deadline and the income chips of a barter", () => {
        expect(parseDraft({ ...draft, kind: "barter" }).data).toMatchObject({
            ...noPayment,
            platformId: "p",
            categoryId: null,
            deadline: TODAY,
            deadlineLeadDays: 1,
        });
    });
});

it("returns the fields of an entry whose draft is untouched", () => {
    const fields = buildEntryFields({
        amountMinor: "1234.5",
        status: "awaiting",
        expectedPayDate: TODAY,
        paymentLeadDays: 0,
    });

    expect(parseDraft(createDraftFromEntry(fields, TODAY, ","), fields).data).toEqual(fields);
});
