import { NO_RECEIPT_CHANGES } from "@gigtally/core";
import {
    launchApp,
    openStore,
    recordsUpserted,
    saveEntry,
    selectLedgerRecords,
    settingsChanged,
    waitForStorage,
} from "@gigtally/redux";
import { buildEntryFields, buildId, buildStarterChips, RECEIPT_BYTES } from "./builders";
import { createFakeServices } from "./fakes/fakeServices";
import { createFakeStorage } from "./fakes/fakeStorage";

/**
 * Returns the services of a device that has completed the first launch in EUR and has stored records.
 * snapshots are the publications that its rate source serves.
 */
export const createSeededServices = async ({ settings = {}, locale = {}, snapshots = [], ...records } = {}) => {
    const services = createFakeServices(locale);
    const { store } = await openStore({ ...createFakeServices(locale), storage: services.storage });
    store.dispatch(settingsChanged({ refCurrency: "EUR", trialStart: new Date().toISOString(), ...settings }));
    store.dispatch(recordsUpserted({ chips: buildStarterChips(), ...records }));
    await store.dispatch(waitForStorage());
    records.attachments?.forEach(({ localUri }) => services.documentFiles.files.set(localUri, RECEIPT_BYTES));
    services.rateSource.snapshots = snapshots;
    return { ...services, storage: createFakeStorage(services.storage.items) };
};

export const launchStore = async (services) => {
    const { store } = await openStore(services);
    store.dispatch(launchApp());
    return store;
};

/** Returns the state that a restart would load. */
export const readStoredState = async (services) => (await openStore(services)).store.getState();

export const readStoredRecords = async (services) => selectLedgerRecords(await readStoredState(services));

/** Saves a new entry like the form does, and resolves to its id. */
export const saveNewEntry = async (store, overrides = {}, receiptChanges = NO_RECEIPT_CHANGES) => {
    const { id: entryId = buildId(), ...fields } = overrides;
    await store.dispatch(saveEntry({ entryId, fields: buildEntryFields(fields), initialFields: null, receiptChanges }));
    return entryId;
};

/** Saves changes like a form that was opened on initialEntry. */
export const saveEntryChanges = (store, initialEntry, changes) => {
    const initialFields = Object.fromEntries(Object.keys(buildEntryFields()).map((name) => [name, initialEntry[name]]));
    return store.dispatch(
        saveEntry({
            entryId: initialEntry.id,
            fields: { ...initialFields, ...changes },
            initialFields,
            receiptChanges: NO_RECEIPT_CHANGES,
        })
    );
};
