import { buildChip, buildContext, buildEntry, indexById } from "@gigtally/test/builders";
import { getYearRange } from "../dates";
import { computeBreakdown } from "./breakdown";

const listPlatformSlices = (entries, chips) =>
    computeBreakdown(
        entries,
        { chipKind: "platform", basis: "earned", range: getYearRange(2024) },
        indexById(chips),
        buildContext()
    ).slices.map(({ label, value }) => [label, value.toFixed()]);

it("groups chips with equal labels into one slice", () => {
    const chips = [buildChip({ label: "Video" }), buildChip({ label: "ｖｉｄｅｏ", archived: true })];

    expect(
        listPlatformSlices(
            chips.map(({ id }) => buildEntry({ platformId: id })),
            chips
        )
    ).toEqual([["Video", "200"]]);
});

it("counts an entry whose chip is unknown as unassigned", () => {
    expect(listPlatformSlices([buildEntry({ platformId: "unknown" }), buildEntry()], [])).toEqual([[null, "200"]]);
});

it("has no slice for an unvalued barter", () => {
    expect(listPlatformSlices([buildEntry({ kind: "barter", amountMinor: null })], [])).toEqual([]);
});
