import * as entryAmounts from "@gigtally/mobile/src/components/EntryAmounts";
import { buildEntry } from "../builders";
import { changeAppState, renderApp, restartApp } from "../renderApp";
import { expectText, getEntryNames, pressButton } from "../userActions";

const damagedEntry = buildEntry({ name: "Damaged" });

let services;

const restartWithCorruptShard = () => {
    services.storage.items.set(`gigtally/entries/${damagedEntry.id.slice(0, 2)}`, "corrupt text");
    return restartApp(services);
};

beforeEach(async () => {
    services = await renderApp({ entries: [damagedEntry, buildEntry({ name: "Readable" })] });
});

it("opens the ledger with Retry after a rejected read", async () => {
    jest.spyOn(services.storage, "getAllKeys").mockRejectedValueOnce(new Error("I/O error"));
    await restartApp(services);

    await pressButton("Retry");

    expect(getEntryNames()).toEqual(["Readable", "Damaged"]);
});

it("continues with the readable entries", async () => {
    await restartWithCorruptShard();

    await pressButton("Continue");

    expect(getEntryNames()).toEqual(["Readable"]);
});

it("stays on the recovery screen if the repair cannot be written", async () => {
    await restartWithCorruptShard();
    services.storage.remainingWriteCount = 0;

    await pressButton("Continue");

    expectText(/^That did not work/);
});

it("restores the dated backup after the database has been deleted", async () => {
    await changeAppState("background");
    services.storage.items.clear();
    await restartApp(services);
    expectText(/^There is a backup from May 10, 2024/);

    await pressButton("Restore backup");

    expect(getEntryNames()).toEqual(["Readable", "Damaged"]);
});

it("recovers from a rendering error with Retry", async () => {
    const logError = jest.spyOn(console, "error").mockImplementation(() => {});
    const renderHeadline = jest.spyOn(entryAmounts, "EntryHeadline").mockImplementation(() => {
        throw new Error("rendering failed");
    });
    await restartApp(services);
    expectText("Something went wrong");
    [logError, renderHeadline].forEach((spy) => spy.mockRestore());

    await pressButton("Retry");

    expect(getEntryNames()).toEqual(["Readable", "Damaged"]);
});
