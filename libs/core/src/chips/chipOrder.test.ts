import { buildChip, NOW } from "@gigtally/test/builders";
import { getOrderedChips, moveChipToIndex } from "./chipOrder";

const chips = [
    buildChip({ id: "c", sortIndex: 40 }),
    buildChip({ id: "b", sortIndex: 7 }),
    buildChip({ id: "a", sortIndex: 7 }),
];

const getActiveIds = (chipList) => getOrderedChips(chipList, "platform").activeChips.map(({ id }) => id);

it("orders equal and gapped sortIndex values by sortIndex, then id", () => {
    expect(getActiveIds(chips)).toEqual(["a", "b", "c"]);
});

it("returns no chips for a move to the starting index", () => {
    expect(moveChipToIndex(chips, "b", 1, NOW)).toEqual([]);
});

it("clamps toIndex to the end of the list", () => {
    expect(getActiveIds(moveChipToIndex(chips, "a", 9, NOW))).toEqual(["b", "c", "a"]);
});

it("returns no chips for a move of an archived chip", () => {
    expect(moveChipToIndex([...chips, buildChip({ id: "d", archived: true })], "d", 1, NOW)).toEqual([]);
});

it("gives every chip of the kind one timestamp, later than any that it replaces", () => {
    const archivedChip = buildChip({ archived: true, updatedAt: "2030-01-01T00:00:00.000Z" });

    const timestamps = moveChipToIndex([...chips, archivedChip], "c", 0, NOW).map(
        (chip) => chip.fieldUpdatedAt.sortIndex
    );

    expect(timestamps).toEqual(Array(4).fill("2030-01-01T00:00:00.001Z"));
});
