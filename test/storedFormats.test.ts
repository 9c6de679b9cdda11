import { convertEntry, parseLedgerRecords, roundAmount } from "@gigtally/core";
import { openStore, selectConversionContext, selectEntries, selectLedgerRecords } from "@gigtally/redux";
import { createFakeServices } from "./fakes/fakeServices";
import { createFakeStorage } from "./fakes/fakeStorage";
import backup from "./fixtures/format-1/backup.json";
import storageItems from "./fixtures/format-1/storage.json";
import syncLog from "./fixtures/format-1/sync-log.json";

const openFromStorage = () =>
    openStore({ ...createFakeServices(), storage: createFakeStorage(Object.entries(storageItems)) });

const openFromBackup = async () => {
    const services = createFakeServices();
    await services.documentFiles.writeFile("backups/ledger.json", Buffer.from(JSON.stringify(backup)));
    return openStore(services, { recoveryChoice: "restoreBackup" });
};

describe.each([
    ["storage", openFromStorage],
    ["a backup", openFromBackup],
])("%s of format version 1", (_source, openFixture) => {
    let state;

    beforeEach(async () => {
        state = (await openFixture()).store.getState();
    });

    it("opens with every field of every record", () => {
        expect(selectLedgerRecords(state)).toMatchObject(syncLog);
    });

    it("opens with every setting", () => {
        expect(state.settings).toMatchObject({
            refCurrency: "JPY",
            language: "ja",
            theme: 6,
            defaultLeadDays: 7,
            ledgerSort: { field: "deadline", dir: "asc" },
            syncEnabled: true,
            lastSyncedAt: "2026-12-20T09:00:00.000Z",
            trialStart: "2026-12-01T09:00:00.000Z",
            proOwned: true,
        });
    });

    it("opens with the latest rates", () => {
        expect(state.rates).toMatchObject({
            latestSnapshot: { date: "2026-12-31", rates: { USD: "1.06" } },
            lastAutomaticRefreshAt: "2026-12-31T18:00:00.000Z",
        });
    });

    it("keeps the value of a fixed entry", () => {
        expect(roundAmount(convertEntry(selectEntries(state)[0], selectConversionContext(state)), "JPY")).toBe(
            "186078"
        );
    });
});

it("reads a sync log file of format version 1", async () => {
    expect(await parseLedgerRecords(syncLog)).toMatchObject(syncLog);
});
