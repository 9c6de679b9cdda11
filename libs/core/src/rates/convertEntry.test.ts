import { buildContext, buildEntry, buildFixedEntry, buildSnapshot } from "@gigtally/test/builders";
import { convertEntry } from "./convertEntry";

const snapshot = buildSnapshot({ rates: { USD: "1.25", GBP: "0.5", BGN: "2" } });

it("needs no rate for an entry in the reference currency", () => {
    expect(convertEntry(buildEntry({ currency: "TWD" }), buildContext({ refCurrency: "TWD" })).toFixed()).toBe("100");
});

it("follows latestSnapshot for a live entry", () => {
    const entry = buildEntry({ currency: "USD" });
    convertEntry(entry, buildContext({ latestSnapshot: buildSnapshot() }));

    expect(convertEntry(entry, buildContext({ latestSnapshot: snapshot })).toFixed()).toBe("80");
});

it("does not carry an older rate forward for a currency that has left the list", () => {
    const context = buildContext({
        latestSnapshot: buildSnapshot({ date: "2026-01-02" }),
        fixedSnapshots: { [snapshot.date]: snapshot },
    });

    expect(convertEntry(buildEntry({ currency: "BGN" }), context)).toBeNull();
});

it("converts to EUR with fixedRate while the fixed snapshot is missing", () => {
    expect(convertEntry(buildFixedEntry(snapshot), buildContext()).toFixed()).toBe("80");
});

it("has no cross rate while the fixed snapshot is missing", () => {
    expect(
        convertEntry(
            buildFixedEntry(snapshot),
            buildContext({ refCurrency: "GBP", latestSnapshot: buildSnapshot({ date: "2024-06-03" }) })
        )
    ).toBeNull();
});
