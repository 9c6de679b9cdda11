import { createTombstone, editRecord, STARTER_CHIP_IDS } from "@gigtally/core";
import { buildEntry, buildId, NOW } from "@gigtally/test/builders";
import { createSeededServices, launchStore, saveEntryChanges, saveNewEntry } from "@gigtally/test/testStore";
import { recordsUpserted } from "../records/actions";
import { selectEntries, selectEntryById } from "./selectors";

const AUTO_NAMED = { name: "", autoNamed: true };

const launchWithEntries = async (...entries) => launchStore(await createSeededServices({ entries }));

it("counts tombstones in the number of an auto-name", async () => {
    const store = await launchWithEntries(buildEntry(), createTombstone(buildEntry(), NOW));

    const entryId = await saveNewEntry(store, AUTO_NAMED);

    expect(selectEntryById(store.getState(), entryId).name).toBe("Case #3");
});

it("keeps the case number when the auto-name is regenerated", async () => {
    const entry = buildEntry({ ...AUTO_NAMED, caseNumber: 1, platformId: STARTER_CHIP_IDS.video });
    const store = await launchWithEntries(entry, buildEntry());

    await saveEntryChanges(store, entry, { platformId: null });

    expect(selectEntryById(store.getState(), entry.id).name).toBe("Case #1");
});

it.each([
    [{ typeId: STARTER_CHIP_IDS.sales }, "Sales 2024-05-10"],
    [{ kind: "expense", categoryId: STARTER_CHIP_IDS.travel }, "Travel 2024-05-10"],
])("auto-names %j as %s", async (fields, expectedName) => {
    const store = await launchWithEntries();

    await saveNewEntry(store, { ...AUTO_NAMED, ...fields });

    expect(selectEntries(store.getState())).toMatchObject([{ name: expectedName }]);
});

it("makes one entry from two concurrent saves of one id", async () => {
    const store = await launchWithEntries();
    const id = buildId();

    await Promise.all([saveNewEntry(store, { id }), saveNewEntry(store, { id })]);

    expect(selectEntries(store.getState())).toHaveLength(1);
});

it("keeps a remote change that arrived while the form was open", async () => {
    const entry = buildEntry();
    const store = await launchWithEntries(entry);
    store.dispatch(recordsUpserted({ entries: [editRecord(entry, { status: "awaiting" }, NOW)] }));

    await saveEntryChanges(store, entry, { notes: "Sent" });

    expect(selectEntryById(store.getState(), entry.id)).toMatchObject({ status: "awaiting", notes: "Sent" });
});

it("refuses to save over a tombstone", async () => {
    const entry = buildEntry();
    const store = await launchWithEntries(createTombstone(entry, NOW));

    expect(await saveEntryChanges(store, entry, { notes: "Sent" })).toBe("deleted");
});
