import { createTombstone } from "@gigtally/core";
import { TEST_LOGIN } from "@gigtally/dev/fakes/fakeSyncStore";
import {
    buildAttachment,
    buildChip,
    buildEntry,
    buildFixedEntry,
    buildRecords,
    buildSnapshot,
    NOW,
    RECEIPT_BYTES,
} from "@gigtally/test/builders";
import {
    createSeededServices,
    launchStore,
    readStoredRecords,
    readStoredState,
    saveEntryChanges,
    saveNewEntry,
} from "@gigtally/test/testStore";
import { deleteEntry } from "../entries/thunks";
import { waitForStorage } from "../records/actions";
import { connectSyncAccount, runSync } from "../sync/thunks";
import { selectHasWriteFailed } from "./slice";

const entry = buildEntry({ id: "aa000000-0000-4000-8000-000000000000" });
const snapshot = buildSnapshot();

const launchLedger = async () => {
    const services = await createSeededServices({
        entries: [entry, buildEntry()],
        attachments: [buildAttachment(entry)],
        snapshots: [snapshot],
    });
    const store = await launchStore(services);
    await store.dispatch(connectSyncAccount({ serverUrl: "https://cloud.example.com/", ...TEST_LOGIN }));
    await jest.advanceTimersByTimeAsync(100);
    await store.dispatch(waitForStorage());
    services.storage.writtenKeys = [];
    return { services, store };
};

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

it("writes only the shard of an edited entry", async () => {
    const { services, store } = await launchLedger();

    await saveEntryChanges(store, entry, { notes: "Sent" });

    expect(services.storage.writtenKeys).toEqual(["gigtally/entries/aa"]);
});

describe("after a failed write", () => {
    let services, store;

    beforeEach(async () => {
        ({ services, store } = await launchLedger());
        services.storage.remainingWriteCount = 0;
        await saveNewEntry(store).catch(() => {});
    });

    it("reports the failure", () => {
        expect(selectHasWriteFailed(store.getState())).toBe(true);
    });

    it("retries without another change", async () => {
        services.syncStore.mode = "offline";
        services.storage.remainingWriteCount = Infinity;

        await jest.advanceTimersByTimeAsync(6000);

        expect((await readStoredRecords(services)).entries).toHaveLength(3);
    });
});

const saveWithReceipt = async ({ services, store }) => {
    const { id } = buildEntry();
    const attachment = buildAttachment({ id });
    await services.cacheFiles.writeFile(attachment.localUri, RECEIPT_BYTES);
    await saveNewEntry(
        store,
        { id, currency: "USD", rateMode: "fixed" },
        { addedAttachments: [attachment], removedAttachmentIds: [] }
    );
};

const syncRemoteChanges = async ({ services, store }) => {
    const chip = buildChip();
    const remoteEntry = buildFixedEntry(snapshot, { platformId: chip.id });
    await services.syncStore.writeRecords(
        buildRecords({
            entries: [remoteEntry, buildEntry(), createTombstone(entry, NOW)],
            chips: [chip],
            fixedSnapshots: [snapshot],
        })
    );
    await store.dispatch(runSync());
    if (store.getState().sync.pauseReason !== null) {
        throw new Error("sync is paused");
    }
};

describe.each([
    ["a save", saveWithReceipt],
    ["a delete", ({ store }) => store.dispatch(deleteEntry(entry.id))],
    ["a sync", syncRemoteChanges],
])("when storage stops at each write of %s", (_name, runOperation) => {
    /** One outcome for each count of completed writes, ending with the first in which the operation is confirmed. */
    const collectOutcomes = async () => {
        const outcomes = [];
        for (let writeCount = 0; writeCount < 20 && !outcomes.at(-1)?.isConfirmed; writeCount += 1) {
            const { services, store } = await launchLedger();
            const stateBefore = store.getState();
            services.storage.remainingWriteCount = writeCount;
            const isConfirmed = await runOperation({ services, store }).then(
                () => true,
                () => false
            );
            outcomes.push({
                services,
                isConfirmed,
                stateBefore,
                stateAfter: store.getState(),
                storedState: await readStoredState(services),
            });
        }
        return outcomes;
    };

    it("opens with each entry whole, in its old or its new version", async () => {
        for (const { stateBefore, stateAfter, storedState } of await collectOutcomes()) {
            for (const id of stateAfter.entries.ids) {
                expect([stateBefore.entries.entities[id], stateAfter.entries.entities[id]]).toContainEqual(
                    storedState.entries.entities[id]
                );
            }
        }
    });

    it("opens with every snapshot, chip and receipt file that a live entry references", async () => {
        for (const {
            services,
            storedState: { entries, chips, rates, attachments },
        } of await collectOutcomes()) {
            const liveEntries = Object.values(entries.entities).filter(({ deleted }) => !deleted);
            const liveAttachments = Object.values(attachments.entities).filter(
                ({ entryId }) => !entries.entities[entryId].deleted
            );

            expect(
                liveEntries.filter(({ fixedRateDate }) => fixedRateDate && !rates.fixedSnapshots[fixedRateDate])
            ).toEqual([]);
            expect(liveEntries.filter(({ platformId }) => platformId && !chips.entities[platformId])).toEqual([]);
            expect(liveAttachments.filter(({ localUri }) => !services.documentFiles.hasFile(localUri))).toEqual([]);
        }
    });

    it("opens with the whole change once it is confirmed", async () => {
        const { stateAfter, storedState } = (await collectOutcomes()).find(({ isConfirmed }) => isConfirmed);

        expect([storedState.entries.entities, storedState.attachments.entities]).toEqual([
            stateAfter.entries.entities,
            stateAfter.attachments.entities,
        ]);
    });
});
