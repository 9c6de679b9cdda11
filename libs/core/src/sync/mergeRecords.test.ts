import {
    buildAttachment,
    buildEntry,
    buildFixedEntry,
    buildRecords,
    buildSnapshot,
    buildStarterChips,
    CREATED_AT,
    NOW,
} from "@gigtally/test/builders";
import fc from "fast-check";
import { createTombstone, editEntry } from "../entries";
import { finalizeFixedRate } from "../rates";
import { editRecord } from "../records";
import { mergeRecords } from "./mergeRecords";

const LATER = "2024-05-11T00:00:00.000Z";
const maySnapshot = buildSnapshot();
const juneSnapshot = buildSnapshot({ date: "2024-06-03", rates: { USD: "1.09", GBP: "0.85" } });
const fixedSnapshots = [maySnapshot, juneSnapshot];
const storedRates = {
    latestSnapshot: maySnapshot,
    fixedSnapshots: { [maySnapshot.date]: maySnapshot, [juneSnapshot.date]: juneSnapshot },
};

const mergeVersions = (...versions) =>
    mergeRecords(versions.map((entry) => buildRecords({ entries: [entry], fixedSnapshots }))).entries[0];

it("takes the later edit of one field", () => {
    const entry = buildEntry();

    expect(mergeVersions(editRecord(entry, { notes: "A" }, LATER), editRecord(entry, { notes: "B" }, NOW)).notes).toBe(
        "A"
    );
});

it("takes amountMinor and currency from the same side", () => {
    const entry = buildEntry();

    expect(
        mergeVersions(editRecord(entry, { currency: "JPY" }, NOW), editRecord(entry, { amountMinor: "12.5" }, LATER))
    ).toMatchObject({ amountMinor: "12.5", currency: "EUR" });
});

it("prefers a tombstone to a later edit", () => {
    const entry = buildEntry();
    const tombstone = createTombstone(entry, NOW);

    expect(mergeVersions(editRecord(entry, { notes: "Later" }, LATER), tombstone)).toEqual(tombstone);
});

it("prefers a final rate to a provisional one with the same timestamp", () => {
    const entry = buildFixedEntry(maySnapshot, { earnedDate: "2024-06-03", fixedRateProvisional: true });

    expect(mergeVersions(entry, finalizeFixedRate(entry, juneSnapshot)).fixedRate).toBe("1.09");
});

it("prefers a user's edit to the correction of a provisional rate", () => {
    const entry = buildFixedEntry(maySnapshot, { earnedDate: "2024-06-03", fixedRateProvisional: true });

    expect(
        mergeVersions(finalizeFixedRate(entry, juneSnapshot), editEntry(entry, { rateMode: "live" }, storedRates, NOW))
            .rateMode
    ).toBe("live");
});

it("reads fixedRate again when currency and earnedDate come from different sides", () => {
    const entry = buildFixedEntry(maySnapshot);

    const merged = mergeVersions(
        editEntry(entry, { earnedDate: "2024-06-03" }, storedRates, NOW),
        editEntry(entry, { currency: "GBP" }, storedRates, LATER)
    );

    expect(merged).toMatchObject({ currency: "GBP", earnedDate: "2024-06-03", fixedRate: "0.85" });
});

it("preserves an unknown field", () => {
    const entry = buildEntry();

    expect(mergeVersions(editRecord(entry, { notes: "A" }, NOW), { ...entry, invoiceNumber: 7 }).invoiceNumber).toBe(7);
});

it("keeps the snapshot that was fetched first", () => {
    const laterFetch = buildSnapshot({ rates: { USD: "9" }, fetchedAt: LATER });

    expect(
        mergeRecords([laterFetch, maySnapshot].map((snapshot) => buildRecords({ fixedSnapshots: [snapshot] })))
            .fixedSnapshots
    ).toEqual([maySnapshot]);
});

it("keeps the starter chips of the first device", () => {
    const firstChips = buildStarterChips("en", CREATED_AT);

    expect(
        mergeRecords([buildStarterChips("ja", NOW), firstChips].map((chips) => buildRecords({ chips }))).chips
    ).toEqual(firstChips.map((chip) => ({ ...chip, updatedAt: NOW })));
});

it("deletes an attachment that was added to a deleted entry", () => {
    const entry = buildEntry();
    const recordSets = [
        buildRecords({ entries: [createTombstone(entry, NOW)] }),
        buildRecords({ entries: [entry], attachments: [buildAttachment(entry)] }),
    ];

    expect(mergeRecords(recordSets).attachments).toMatchObject([{ deleted: true }]);
});

describe("for any versions with colliding timestamps", () => {
    const baseEntry = buildFixedEntry(maySnapshot);
    const timestamp = fc.constantFrom(CREATED_AT, NOW, LATER);
    const entryChange = fc.constantFrom(
        { notes: "A" },
        { notes: "B" },
        { amountMinor: "5" },
        { currency: "GBP" },
        { earnedDate: "2024-06-03" },
        { earnedDate: "2024-01-01" },
        { rateMode: "live" },
        { status: "paid", paidDate: "2024-05-10" },
        { invoiceNumber: 7 },
        { deleted: true }
    );
    const chipChange = fc.constantFrom({ label: "A" }, { label: "B" }, { archived: true });
    const recordSet = fc
        .record({
            language: fc.constantFrom("en", "ja"),
            createdAt: timestamp,
            entryEdits: fc.array(fc.tuple(entryChange, timestamp), { maxLength: 3 }),
            chipEdits: fc.array(fc.tuple(chipChange, timestamp), { maxLength: 2 }),
        })
        .map(({ language, createdAt, entryEdits, chipEdits }) =>
            buildRecords({
                entries: [
                    entryEdits.reduce(
                        (entry, [changes, now]) => editEntry(entry, changes, storedRates, now),
                        baseEntry
                    ),
                ],
                chips: [
                    chipEdits.reduce(
                        (chip, [changes, now]) => editRecord(chip, changes, now),
                        buildStarterChips(language, createdAt)[0]
                    ),
                ],
                fixedSnapshots,
            })
        );
    const checkProperty = (predicate) =>
        fc.assert(fc.property(recordSet, recordSet, recordSet, predicate), { seed: 1, numRuns: 300 });

    it("is commutative", () => {
        checkProperty((first, second) => expect(mergeRecords([first, second])).toEqual(mergeRecords([second, first])));
    });

    it("is associative", () => {
        checkProperty((first, second, third) =>
            expect(mergeRecords([mergeRecords([first, second]), third])).toEqual(
                mergeRecords([first, mergeRecords([second, third])])
            )
        );
    });

    it("is idempotent", () => {
        checkProperty((first, second) =>
            expect(mergeRecords([mergeRecords([first, second]), second])).toEqual(mergeRecords([first, second]))
        );
    });
});
