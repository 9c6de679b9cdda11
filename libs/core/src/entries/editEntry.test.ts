import {
    buildContext,
    buildEntry,
    buildEntryFields,
    buildFixedEntry,
    buildSnapshot,
    NOW,
} from "@gigtally/test/builders";
import { createTombstone, editEntry, getChangedFields } from "./editEntry";

it("returns a changed field with the rest of its unit", () => {
    expect(getChangedFields(buildEntryFields(), buildEntryFields({ amountMinor: "5" }))).toEqual({
        amountMinor: "5",
        currency: "EUR",
    });
});

it("keeps no name, notes or amount in a tombstone", () => {
    expect(createTombstone(buildEntry({ notes: "Private" }), NOW)).toMatchObject({
        deleted: true,
        name: "",
        notes: "",
        amountMinor: null,
    });
});

describe("for an entry that was fixed before the rates of its earnedDate were published", () => {
    const entry = buildFixedEntry(buildSnapshot({ date: "2024-05-09", rates: { USD: "1.07" } }), {
        earnedDate: "2024-05-10",
    });
    const storedRates = buildContext({ latestSnapshot: buildSnapshot() });

    it.each([
        [{ notes: "Sent" }, "1.07"],
        [{ amountMinor: "5", currency: "USD" }, "1.07"],
        [{ earnedDate: "2024-05-11" }, "1.08"],
        [{ currency: "GBP" }, "0.86"],
        [{ rateMode: "live" }, null],
    ])("after the edit %j has fixedRate %s", (changes, expectedRate) => {
        expect(editEntry(entry, changes, storedRates, NOW).fixedRate).toBe(expectedRate);
    });
});
