import { buildAttachment, buildEntry, NOW } from "@gigtally/test/builders";
import {
    createSeededServices,
    launchStore,
    readStoredRecords,
    readStoredState,
    saveEntryChanges,
    saveNewEntry,
} from "@gigtally/test/testStore";
import { enterBackground } from "../device/thunks";
import { deleteEntry } from "../entries/thunks";
import { openStore } from "./openStore";

const firstEntry = buildEntry({ id: "aa000000-0000-4000-8000-000000000000" });
const secondEntry = buildEntry({ id: "bb000000-0000-4000-8000-000000000000" });
const attachment = buildAttachment(firstEntry);

let services, store;

const sendToBackground = async (appStore) => {
    appStore.dispatch(enterBackground());
    await jest.advanceTimersByTimeAsync(0);
};

const restoreBackup = () => openStore(services, { recoveryChoice: "restoreBackup" });

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(NOW) });
    services = await createSeededServices({
        entries: [firstEntry, secondEntry],
        attachments: [attachment],
        settings: { refCurrency: "JPY" },
    });
    store = await launchStore(services);
    await sendToBackground(store);
});

it("does not write the backup again without a change", async () => {
    const writeFile = jest.spyOn(services.documentFiles, "writeFile");

    await sendToBackground(store);

    expect(writeFile).not.toHaveBeenCalled();
});

it("backs up a change when the app goes to the background", async () => {
    await saveNewEntry(store);
    await sendToBackground(store);
    services.storage.items.clear();

    await restoreBackup();

    expect((await readStoredRecords(services)).entries).toHaveLength(3);
});

describe("when storage has been emptied", () => {
    beforeEach(() => services.storage.items.clear());

    it("offers the backup with its date", async () => {
        expect((await openStore(services)).recovery).toMatchObject({
            problem: "emptied",
            backupCreatedAt: NOW,
            choices: ["restoreBackup", "continue"],
        });
    });

    it("does not offer a corrupt backup", async () => {
        await services.documentFiles.writeFile("backups/ledger.json", Uint8Array.of(0x7b));

        expect((await openStore(services)).recovery.choices).toEqual(["continue"]);
    });

    it("restores the settings too", async () => {
        await restoreBackup();

        expect((await readStoredState(services)).settings.refCurrency).toBe("JPY");
    });

    it("offers the backup again after an interrupted restore", async () => {
        services.storage.remainingWriteCount = 2;
        await restoreBackup().catch(() => {});

        expect((await openStore(services)).recovery.choices).toContain("restoreBackup");
    });

    it("keeps a declined backup and its receipts", async () => {
        await openStore(services, { recoveryChoice: "continue" });
        await sendToBackground(await launchStore(services));

        expect([...services.documentFiles.files.keys()]).toEqual([
            attachment.localUri,
            expect.stringMatching(/^backups\/declined-/),
        ]);
    });
});

describe("when one shard is corrupt", () => {
    const restoreOverCorruptShard = async () => {
        services.storage.items.set("gigtally/entries/bb", "corrupt text");
        await restoreBackup();
        return (await readStoredRecords(services)).entries;
    };

    it("merges the backup with a newer edit in a readable shard", async () => {
        await saveEntryChanges(store, firstEntry, { notes: "Newer than the backup" });

        expect(await restoreOverCorruptShard()).toMatchObject([{ notes: "Newer than the backup" }, secondEntry]);
    });

    it("does not bring back an entry that was deleted after the backup", async () => {
        await store.dispatch(deleteEntry(firstEntry.id));

        expect(await restoreOverCorruptShard()).toMatchObject([{ deleted: true }, secondEntry]);
    });
});
