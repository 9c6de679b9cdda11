import { randomUUID } from "node:crypto";
import { addDays, convertEntry, roundAmount, STARTER_CHIP_IDS } from "@gigtally/core";
import {
    changeEntryStatus,
    connectSyncAccount,
    deleteEntry,
    moveChip,
    renameChip,
    requestNotificationPermission,
    runSync,
    selectConversionContext,
    selectEntries,
    selectOrderedChips,
    selectSyncState,
} from "@gigtally/redux";
import {
    buildAttachment,
    buildEntry,
    buildFixedEntry,
    buildRecords,
    buildSnapshot,
    buildStarterChips,
    RECEIPT_BYTES,
    TODAY,
} from "../builders";
import { createSeededServices, launchStore, saveEntryChanges, saveNewEntry } from "../testStore";
import { computeSha256, createTestSyncStore, startWebDavServer } from "../webDavServer";

// Drops every delayed timer, so that no debounced sync runs between the syncs that a test starts.
const startTimer = setTimeout;
jest.spyOn(globalThis, "setTimeout").mockImplementation((callback, delayMs) =>
    startTimer(delayMs > 0 ? () => {} : callback)
);

let server;

beforeEach(async () => {
    server = await startWebDavServer();
});
afterEach(() => server.stopServer());

const waitUntilIdle = async ({ store }) => {
    do {
        await new Promise(setImmediate);
    } while (selectSyncState(store.getState()).isSyncing);
};

/** Launches a device with its own storage, which syncs once at launch. */
const launchDevice = async ({ settings, credentials = server.credentials, ...seed } = {}) => {
    const services = {
        ...(await createSeededServices({ ...seed, settings: { syncEnabled: true, ...settings } })),
        syncStore: createTestSyncStore(credentials),
    };
    const device = { services, store: await launchStore(services) };
    await waitUntilIdle(device);
    return device;
};

const syncInOrder = async (...devices) => {
    for (const device of devices) {
        await device.store.dispatch(runSync());
        await waitUntilIdle(device);
    }
};

const getEntries = ({ store }) => selectEntries(store.getState());
const getPauseReason = ({ store }) => selectSyncState(store.getState()).pauseReason;
const getPlatformLabels = ({ store }) =>
    selectOrderedChips(store.getState(), "platform").activeChips.map(({ label }) => label);

it("keeps both changes when A marks a case paid and B edits its notes offline", async () => {
    const entry = buildEntry({ status: "awaiting" });
    const [deviceA, deviceB] = [await launchDevice({ entries: [entry] }), await launchDevice()];

    await deviceA.store.dispatch(changeEntryStatus(entry.id, { status: "paid", paidDate: TODAY }));
    await saveEntryChanges(deviceB.store, entry, { notes: "請求書を送付 🎬" });
    await syncInOrder(deviceA, deviceB, deviceA);

    expect([deviceA, deviceB].flatMap(getEntries)).toMatchObject(
        Array(2).fill({ status: "paid", paidDate: TODAY, notes: "請求書を送付 🎬" })
    );
});

it("keeps one renamed starter chip when a new device joins", async () => {
    const deviceA = await launchDevice();
    deviceA.store.dispatch(renameChip(STARTER_CHIP_IDS.video, "Vlog"));
    await syncInOrder(deviceA);

    const deviceB = await launchDevice({ chips: buildStarterChips("ja", new Date().toISOString()) });
    await syncInOrder(deviceA);

    expect([deviceA, deviceB].map(getPlatformLabels)).toEqual(Array(2).fill(["Vlog", "Blog", "Commissions"]));
});

it("keeps both changes when A reorders chips and B renames one", async () => {
    const [deviceA, deviceB] = [await launchDevice(), await launchDevice()];

    deviceA.store.dispatch(moveChip(STARTER_CHIP_IDS.commissions, 0));
    deviceB.store.dispatch(renameChip(STARTER_CHIP_IDS.blog, "Newsletter"));
    await syncInOrder(deviceA, deviceB, deviceA);

    expect([deviceA, deviceB].map(getPlatformLabels)).toEqual(Array(2).fill(["Commissions", "Video", "Newsletter"]));
});

it("values a fixed entry at its date's rates on a device with another reference currency", async () => {
    const snapshot = buildSnapshot({ rates: { USD: "1.0779", JPY: "167.87" } });
    await launchDevice({ entries: [buildFixedEntry(snapshot)], fixedSnapshots: [snapshot] });

    const deviceB = await launchDevice({
        settings: { refCurrency: "JPY" },
        snapshots: [buildSnapshot({ date: "2026-01-02" })],
    });

    expect(
        roundAmount(convertEntry(getEntries(deviceB)[0], selectConversionContext(deviceB.store.getState())), "JPY")
    ).toBe("15574");
});

describe("with an entry that has a receipt and a reminder", () => {
    const entry = buildEntry({ deadline: addDays(new Date().toISOString().slice(0, 10), 30), deadlineLeadDays: 1 });
    const attachment = buildAttachment(entry);
    const remotePath = `gigtally-v1/receipts/${attachment.id}.jpg`;
    let deviceA, deviceB;

    const countItems = (device) => ({
        entries: getEntries(device).length,
        files: device.services.documentFiles.files.size,
        reminders: device.services.notifications.scheduledNotifications.length,
    });

    beforeEach(async () => {
        deviceA = await launchDevice({ entries: [entry], attachments: [attachment] });
        deviceB = await launchDevice();
        await deviceB.store.dispatch(requestNotificationPermission());
        await waitUntilIdle(deviceB);
    });

    it("gives B the entry, its file and its reminder", () => {
        expect(countItems(deviceB)).toEqual({ entries: 1, files: 1, reminders: 1 });
    });

    it("removes all three from B when A deletes while B edits", async () => {
        await deviceA.store.dispatch(deleteEntry(entry.id));
        await saveEntryChanges(deviceB.store, entry, { notes: "Edited later" });
        await syncInOrder(deviceA, deviceB);

        expect(countItems(deviceB)).toEqual({ entries: 0, files: 0, reminders: 0 });
    });

    it("deletes the remote file with the entry", async () => {
        await deviceA.store.dispatch(deleteEntry(entry.id));
        await syncInOrder(deviceA);

        expect(await server.client.readBytes(remotePath)).toBeNull();
    });

    it("replaces a truncated remote file before a new device stores it", async () => {
        await server.client.deleteFile(remotePath);
        await server.client.writeFile(remotePath, RECEIPT_BYTES.slice(0, 2));
        const deviceC = await launchDevice();

        await syncInOrder(deviceA, deviceC);

        expect(await deviceC.services.documentFiles.readBytes(attachment.localUri)).toEqual(RECEIPT_BYTES);
    });
});

describe.each([
    ["signedOut", () => 401],
    ["storageFull", ({ method }) => method === "PUT" && 507],
    ["offline", (request) => request.socket.destroy() && 500],
])("when the server's replies mean %s", (pauseReason, interceptRequest) => {
    let device;

    beforeEach(async () => {
        server.interceptRequest = interceptRequest;
        device = await launchDevice({ entries: [buildEntry()] });
    });

    it("pauses with that reason", () => {
        expect(getPauseReason(device)).toBe(pauseReason);
    });

    it("uploads the entry once the server recovers", async () => {
        server.interceptRequest = () => undefined;
        await syncInOrder(device);

        expect(getEntries(await launchDevice())).toHaveLength(1);
    });
});

it("loses nothing while the password is wrong", async () => {
    const device = await launchDevice({
        entries: [buildEntry()],
        credentials: { ...server.credentials, password: "wrong" },
    });
    expect(getPauseReason(device)).toBe("signedOut");

    await device.store.dispatch(connectSyncAccount(server.credentials));
    await waitUntilIdle(device);

    expect(getEntries(await launchDevice())).toHaveLength(1);
});

const VALID_TEXT = JSON.stringify(buildRecords({ entries: [buildEntry()] }));
const INVALID_TEXT = JSON.stringify(buildRecords({ entries: [buildEntry({ amountMinor: 5 })] }));

it.each([
    ["truncated", VALID_TEXT, VALID_TEXT.slice(0, 50)],
    ["invalid", INVALID_TEXT, INVALID_TEXT],
])("skips a remote file that is %s and reads the others", async (_description, hashedText, storedText) => {
    const entry = buildEntry();
    await launchDevice({ entries: [entry] });
    await server.client.writeFile(
        `gigtally-v1/log/${randomUUID()}.${await computeSha256(hashedText)}.json`,
        storedText
    );

    const device = await launchDevice();

    expect(getEntries(device)).toEqual([entry]);
    expect(selectSyncState(device.store.getState())).toMatchObject({ pauseReason: null, skippedFileCount: 1 });
});

it("loses nothing when two devices compact at once", async () => {
    const devices = [await launchDevice(), await launchDevice()];
    while ((await server.listLogFiles()).length < 50) {
        await saveNewEntry(devices[0].store);
        await syncInOrder(...devices);
    }

    await Promise.all(devices.map(({ store }) => saveNewEntry(store)));
    await Promise.all(devices.map((device) => syncInOrder(device)));

    expect((await server.listLogFiles()).length).toBeLessThanOrEqual(3);
    expect(getEntries(await launchDevice())).toHaveLength(51);
});

it("loses nothing when a stale device refills an emptied remote first", async () => {
    const [editedEntry, deletedEntry] = [buildEntry(), buildEntry()];
    const [currentDevice, staleDevice] = [
        await launchDevice({ entries: [editedEntry, deletedEntry] }),
        await launchDevice(),
    ];
    await saveEntryChanges(currentDevice.store, editedEntry, { notes: "Newer" });
    await currentDevice.store.dispatch(deleteEntry(deletedEntry.id));
    await syncInOrder(currentDevice);

    await server.client.deleteFile("gigtally-v1/");
    await syncInOrder(staleDevice, currentDevice, staleDevice);

    expect([currentDevice, staleDevice, await launchDevice()].flatMap(getEntries)).toMatchObject(
        Array(3).fill({ notes: "Newer" })
    );
});

it("uploads nothing when nothing has changed", async () => {
    const device = await launchDevice({ entries: [buildEntry()] });
    server.requests = [];

    await syncInOrder(device);

    expect(server.requests.map(({ method }) => method)).toEqual(["PROPFIND"]);
});

it("uploads under 5 kB for one edit among 10,000 entries", async () => {
    const entries = Array.from({ length: 10_000 }, () => buildEntry());
    const device = await launchDevice({ entries });
    server.requests = [];

    await saveEntryChanges(device.store, entries[0], { notes: "Edited" });
    await syncInOrder(device);

    expect(server.requests.map(({ method }) => method)).toEqual(["PROPFIND", "PUT"]);
    expect(server.requests.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(5000);
});
