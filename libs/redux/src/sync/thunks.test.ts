import { STARTER_CHIP_IDS } from "@gigtally/core";
import { createFakeSyncStore, TEST_LOGIN } from "@gigtally/dev/fakes/fakeSyncStore";
import { buildEntry, buildStarterChips, indexById, NOW } from "@gigtally/test/builders";
import { createSeededServices, launchStore, saveEntryChanges, saveNewEntry } from "@gigtally/test/testStore";
import fc from "fast-check";
import { moveChip, renameChip } from "../chips/thunks";
import { selectEntries } from "../entries/selectors";
import { changeEntryStatus, deleteEntry } from "../entries/thunks";
import { runSync } from "./thunks";

const DAY_MS = 24 * 60 * 60 * 1000;
const DEVICES = [
    { language: "en", clockOffsetMs: 0 },
    { language: "ja", clockOffsetMs: 8 * DAY_MS },
    { language: "zh-Hant", clockOffsetMs: -3 * DAY_MS },
];

const OPERATIONS = {
    sync: (store) => store.dispatch(runSync()),
    create: (store) => saveNewEntry(store),
    editNotes: (store, entry, value) => saveEntryChanges(store, entry, { notes: `Note ${value}` }),
    editAmount: (store, entry, value) => saveEntryChanges(store, entry, { amountMinor: String(value + 1) }),
    markPaid: (store, entry) => store.dispatch(changeEntryStatus(entry.id, { status: "paid", paidDate: "2024-05-01" })),
    delete: (store, entry) => store.dispatch(deleteEntry(entry.id)),
    renameChip: (store, _entry, value) => store.dispatch(renameChip(STARTER_CHIP_IDS.video, `Label ${value}`)),
    moveChip: (store, _entry, value) => store.dispatch(moveChip(STARTER_CHIP_IDS.blog, value)),
};

const launchDevices = async (syncStore) => {
    const entries = [buildEntry(), buildEntry()];
    const stores = await Promise.all(
        DEVICES.map(async ({ language }) =>
            launchStore({
                ...(await createSeededServices({
                    entries,
                    chips: buildStarterChips(language),
                    settings: { syncEnabled: true },
                })),
                syncStore,
            })
        )
    );
    await jest.advanceTimersByTimeAsync(0);
    return stores;
};

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

it("converges three devices with skewed clocks in any order of edits and syncs", async () => {
    const step = fc.record({
        deviceIndex: fc.nat(2),
        name: fc.constantFrom("sync", "sync", ...Object.keys(OPERATIONS)),
        value: fc.nat(2),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
        const syncStore = createFakeSyncStore();
        await syncStore.connectAccount({ serverUrl: "https://cloud.example.com/", ...TEST_LOGIN });
        const stores = await launchDevices(syncStore);

        for (const { deviceIndex, name, value } of steps) {
            jest.setSystemTime(Date.parse(NOW) + DEVICES[deviceIndex].clockOffsetMs);
            const entries = selectEntries(stores[deviceIndex].getState());
            await OPERATIONS[entries.length === 0 ? "create" : name](
                stores[deviceIndex],
                entries[value % entries.length],
                value
            );
        }
        for (const store of [...stores, ...stores]) {
            await store.dispatch(runSync());
        }

        const { entries, chips } = await syncStore.readRecords();
        const deviceRecords = stores.map((store) => [
            store.getState().entries.entities,
            store.getState().chips.entities,
        ]);
        expect(deviceRecords).toEqual(Array(3).fill([indexById(entries), indexById(chips)]));
    });

    await fc.assert(
        property.afterEach(() => jest.clearAllTimers()),
        { seed: 1, numRuns: 60 }
    );
});
