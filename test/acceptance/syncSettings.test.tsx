import { TEST_LOGIN } from "@gigtally/dev/fakes/fakeSyncStore";
import { buildEntry } from "../builders";
import { advanceTime, renderApp } from "../renderApp";
import { readStoredRecords, readStoredState } from "../testStore";
import { enterText, expectText, openSetting, openTab, pressButton, pressText, setSwitch } from "../userActions";

let services;

const connectAccount = async (serverUrl, password) => {
    await enterText("WebDAV address", serverUrl);
    await enterText("User name", TEST_LOGIN.userName);
    await enterText("Password", password);
    await pressButton("Connect");
};

beforeEach(async () => {
    services = await renderApp({ entries: [buildEntry()] });
    await openSetting("Cloud sync");
});

it("refuses an http address", async () => {
    await connectAccount("http://cloud.example.com", TEST_LOGIN.password);

    expectText("The address must start with https://");
});

it("explains a wrong password and leaves sync off", async () => {
    await connectAccount("cloud.example.com", "wrong");

    expectText(/did not accept this user name and password/);
    expect((await readStoredState(services)).settings.syncEnabled).toBe(false);
});

describe("once connected", () => {
    const markDeliveredAndWait = async () => {
        await pressButton("Back");
        await openTab("Ledger");
        await pressText("Logo design");
        await pressButton("Mark delivered");
        await advanceTime(3000);
    };

    beforeEach(() => connectAccount("cloud.example.com", TEST_LOGIN.password));

    it("shows the last success", () => {
        expectText(/^Last synced May 10, 2024/);
    });

    it("keeps the password out of storage", () => {
        expect([...services.storage.items.values()].join()).not.toContain(TEST_LOGIN.password);
    });

    it.each([
        ["signedOut", "Paused: signed out"],
        ["storageFull", "Paused: storage full"],
        ["offline", "Paused: offline"],
    ])("shows %s as '%s'", async (mode, expectedText) => {
        services.syncStore.mode = mode;

        await pressButton("Sync now");

        expectText(expectedText);
    });

    it("uploads a change shortly after it is made", async () => {
        await markDeliveredAndWait();

        expect((await services.syncStore.readRecords()).entries).toMatchObject([{ status: "awaiting" }]);
    });

    it("uploads nothing after sync is turned off", async () => {
        await setSwitch("Sync this device", false);

        await markDeliveredAndWait();

        expect((await services.syncStore.readRecords()).entries).toMatchObject([{ status: "in_progress" }]);
    });

    it("keeps local entries after signing out", async () => {
        await pressButton("Sign out");
        await pressButton("Confirm");

        expectText("Connect");
        expect((await readStoredRecords(services)).entries).toHaveLength(1);
    });
});
