import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { buildEntry } from "../builders";
import { advanceTime, changeAppState, renderApp, returnToAppAt } from "../renderApp";
import { readStoredState } from "../testStore";
import { expectText, getEntryNames, openSetting, openTab, pressButton, selectOption } from "../userActions";

const AFTER_TRIAL = "2024-05-18T12:00:00.000Z";

let services;

const readStoredSettings = async () => (await readStoredState(services)).settings;

beforeEach(async () => {
    services = await renderApp({ entries: [buildEntry()], settings: { theme: 6 } });
});

describe("during the trial", () => {
    it("has no lock on Charts", async () => {
        await openTab("Charts");

        expect(screen.getByTestId("chart-Next 90 days")).toBeOnTheScreen();
    });

    it.each([
        ["Sakura", "dark"],
        ["Night", "light"],
    ])("gives the theme %s a %s status bar", async (themeName, expectedStyle) => {
        await openTab("Settings");

        await selectOption(themeName);

        expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe(expectedStyle);
    });
});

describe("8 days after trialStart", () => {
    beforeEach(() => returnToAppAt(AFTER_TRIAL));

    it("keeps all entries", () => {
        expect(getEntryNames()).toEqual(["Logo design"]);
    });

    it("locks the forecast but not the monthly net", async () => {
        await openTab("Charts");

        expect(screen.getAllByTestId("pro-lock")[0]).toHaveTextContent(/Next 90 days/);
        expect(screen.getByTestId(/^chart-/)).toHaveTextContent(/Monthly net/);
    });

    it("shows the Paywall for Export", async () => {
        await openSetting("Export");

        expectText("Buy for $9.99");
    });

    it("falls back to the free dark theme and keeps the stored choice", async () => {
        await openTab("Settings");

        expect(screen.getByRole("radio", { name: "Night" })).toBeChecked();
        expect((await readStoredSettings()).theme).toBe(6);
    });

    it("continues to Export after a purchase", async () => {
        await openSetting("Export");

        await pressButton("Buy for $9.99");

        expectText("Export and share");
    });

    it.each([
        ["cancelled", /^Cancelled/],
        ["pending", /is pending/],
        ["failed", /could not complete/],
        ["unavailable", /store is unavailable/],
    ])("shows a message and unlocks nothing when the purchase is %s", async (mode, expectedMessage) => {
        await openSetting("Export");
        services.billing.mode = mode;

        await pressButton("Buy for $9.99");

        expectText(expectedMessage);
        expect((await readStoredSettings()).proOwned).toBe(false);
    });

    it("restores a purchase from Settings", async () => {
        jest.spyOn(services.billing, "restorePurchase").mockResolvedValue("owned");

        await openSetting("Restore purchase");

        expectText("Purchased. Thank you!");
    });

    it("unlocks Pro when a pending purchase is approved", async () => {
        services.billing.setOwned(true);
        await advanceTime();

        expect((await readStoredSettings()).proOwned).toBe(true);
    });
});

it.each([
    ["unavailable", true],
    ["notOwned", false],
])("when the ownership check replies %s stores proOwned as %s", async (outcome, proOwned) => {
    services.billing.setOwned(true);
    await advanceTime();
    jest.spyOn(services.billing, "getOwnership").mockResolvedValue(outcome);

    await changeAppState("active");

    expect(await readStoredSettings()).toMatchObject({ proOwned });
});
