import { STARTER_CHIP_IDS } from "@gigtally/core";
import * as entryAmounts from "@gigtally/mobile/src/components/EntryAmounts";
import { screen } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { advanceTime, renderApp, restartApp, returnToAppAt } from "../renderApp";
import {
    enterSearch,
    expectText,
    getEntryNames,
    getTexts,
    pressButton,
    pressText,
    selectMenuItem,
} from "../userActions";

let services;

beforeEach(async () => {
    services = await renderApp({
        entries: [
            buildEntry({
                name: "Album cover",
                amountMinor: "400",
                earnedDate: "2024-05-09",
                deadline: "2024-05-12",
                notes: "For Café Noir",
            }),
            buildEntry({ name: "Microphone", kind: "expense", amountMinor: "129", earnedDate: "2024-05-08" }),
            buildEntry({
                name: "Campaign",
                status: "awaiting",
                amountMinor: "1200",
                earnedDate: "2024-05-07",
                expectedPayDate: "2024-06-01",
                platformId: STARTER_CHIP_IDS.video,
            }),
            buildEntry({
                name: "Pitch",
                status: "pitched",
                amountMinor: "5000",
                earnedDate: "2024-05-06",
                deadline: "2024-05-09",
            }),
            buildEntry({
                name: "Newsletter",
                status: "paid",
                amountMinor: "350",
                earnedDate: "2024-04-20",
                paidDate: "2024-05-02",
            }),
        ],
    });
});

it("keeps earned, received and owed apart in the summary", () => {
    expect(getTexts(/^summary-/)).toEqual(["€1,600.00", "€350.00", "€1,200.00"]);
});

it.each([
    "Due soon · May 12",
    "Overdue · May 9",
    "Pay-in Jun 1",
    "Paid May 2",
    "−€129.00",
    "Awaiting payment",
    "Video",
])("shows %s on a card", (text) => {
    expectText(text);
});

it("lists the newest entry first", () => {
    expect(getEntryNames()).toEqual(["Album cover", "Microphone", "Campaign", "Pitch", "Newsletter"]);
});

it("puts entries without a deadline last when sorted by deadline ascending", async () => {
    await selectMenuItem("Sort", "Deadline");
    await selectMenuItem("Sort", "Ascending");

    expect(getEntryNames()).toEqual(["Pitch", "Album cover", "Microphone", "Campaign", "Newsletter"]);
});

it("remembers the sort after a restart", async () => {
    await selectMenuItem("Sort", "Amount");

    await restartApp(services);

    expect(getEntryNames()).toEqual(["Pitch", "Campaign", "Album cover", "Newsletter", "Microphone"]);
});

it.each([
    ["Status: Any", "Paid", "Newsletter"],
    ["Kind: Any", "Expense", "Microphone"],
])("filters from '%s' to %s", async (filterName, option, expectedName) => {
    await selectMenuItem(filterName, option);

    expect(getEntryNames()).toEqual([expectedName]);
});

it.each([
    ["ＭＩＣＲＯ", "Microphone"],
    ["noir café", "Album cover"],
    [" video ", "Campaign"],
])("finds by the query %j only %s", async (query, expectedName) => {
    await pressButton("Search");
    await enterSearch("Name, notes or chip", query);

    expect(getEntryNames()).toEqual([expectedName]);
});

it("offers to clear a filter that matches nothing", async () => {
    await selectMenuItem("Kind: Any", "Barter");
    expectText("No matching entries");

    await pressButton("Clear filters");

    expect(getEntryNames()).toHaveLength(5);
});

it("updates flags at midnight", async () => {
    await returnToAppAt("2024-05-12T23:59:30.000Z");

    await advanceTime(30_000);

    expectText("Overdue · May 12");
});

it("mounts only the cards near the viewport", async () => {
    screen.unmount();

    await renderApp({ entries: Array.from({ length: 10_000 }, () => buildEntry()) });

    expect(screen.getAllByTestId("entry-card").length).toBeLessThan(30);
});

it("renders only the edited card again", async () => {
    await pressText("Album cover");
    const renderHeadline = jest.spyOn(entryAmounts, "EntryHeadline");

    await pressButton("Mark delivered");

    expect(renderHeadline.mock.calls.map(([{ entry }]) => entry.name)).toEqual(["Album cover"]);
});
