import { buildContext, buildEntry, buildSnapshot, NOW } from "@gigtally/test/builders";
import { sortEntries } from "./sortEntries";

const getSortedIds = (entries, field, dir) =>
    sortEntries(entries.map(buildEntry), { field, dir }, buildContext({ latestSnapshot: buildSnapshot() })).map(
        ({ id }) => id
    );

describe.each(["deadline", "expectedPayDate"])("by %s", (field) => {
    const entries = [{ id: "undated" }, { id: "june", [field]: "2024-06-01" }, { id: "may", [field]: "2024-05-01" }];

    it.each([
        ["asc", ["may", "june", "undated"]],
        ["desc", ["june", "may", "undated"]],
    ])("puts undated entries last when dir is %s", (dir, expectedIds) => {
        expect(getSortedIds(entries, field, dir)).toEqual(expectedIds);
    });
});

it("sorts amounts by unsigned value in the reference currency", () => {
    const entries = [
        { id: "expense", kind: "expense", amountMinor: "50" },
        { id: "yen", currency: "JPY", amountMinor: "1000" },
        { id: "euro", amountMinor: "9" },
    ];

    expect(getSortedIds(entries, "amount", "asc")).toEqual(["yen", "euro", "expense"]);
});

it.each(["asc", "desc"])("puts an amount without a rate last when dir is %s", (dir) => {
    expect(getSortedIds([{ id: "twd", currency: "TWD" }, { id: "eur" }], "amount", dir)).toEqual(["eur", "twd"]);
});

it("breaks ties by createdAt, then id", () => {
    expect(getSortedIds([{ id: "a", createdAt: NOW }, { id: "c" }, { id: "b" }], "earnedDate", "asc")).toEqual([
        "b",
        "c",
        "a",
    ]);
});
