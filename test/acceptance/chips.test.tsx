import { editRecord, STARTER_CHIP_IDS } from "@gigtally/core";
import { TEST_LOGIN } from "@gigtally/dev/fakes/fakeSyncStore";
import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildChip, buildEntry, buildRecords, buildStarterChips, NOW } from "../builders";
import { changeAppState, renderApp, restartApp } from "../renderApp";
import {
    enterText,
    expectText,
    getTexts,
    openEditForm,
    openNewEntry,
    openSetting,
    pressButton,
    selectMenuItem,
    triggerEvent,
} from "../userActions";

let services;

const getChipLabels = () => getTexts("chip-label");
const getFormPlatforms = () =>
    within(screen.getByTestId("chip-field-platform"))
        .getAllByRole("radio")
        .map(({ props }) => props.accessibilityLabel);

/** Jest has no gestures, so these send the list's own events. The browser tests drag by touch. */
const sendListEvent = (eventName, value) => triggerEvent(screen.getByTestId("chip-list"), eventName, value);
const dragChip = async (from, to) => {
    await sendListEvent("dragBegin", from);
    await sendListEvent("dragEnd", { from, to });
};

const submitLabel = async (label) => {
    await enterText("Label", label);
    await triggerEvent(screen.getByLabelText("Label"), "submitEditing");
};

beforeEach(async () => {
    services = await renderApp({
        entries: [buildEntry({ platformId: STARTER_CHIP_IDS.video })],
        settings: { syncEnabled: true },
    });
});

describe("the chip manager", () => {
    beforeEach(() => openSetting("Chips"));

    it("keeps the third chip at the top after a restart", async () => {
        await dragChip(2, 0);

        await restartApp(services);
        await openSetting("Chips");

        expect(getChipLabels()).toEqual(["Commissions", "Video", "Blog"]);
    });

    it("gives the entry form the same order after a restart", async () => {
        await dragChip(2, 0);

        await restartApp(services);
        await openNewEntry();

        expect(getFormPlatforms()).toEqual(["Commissions", "Video", "Blog"]);
    });

    it.each([
        [2, 0, ["gigtally/chips"]],
        [1, 1, []],
    ])("for a drop from %d to %d writes %j", async (from, to, expectedKeys) => {
        await dragChip(from, to);

        expect(services.storage.writtenKeys).toEqual(expectedKeys);
    });

    it("plays haptics on lift and on each change of position", async () => {
        const spies = ["playImpactFeedback", "playSelectionFeedback"].map((name) => jest.spyOn(services.haptics, name));

        await sendListEvent("dragBegin", 2);
        await sendListEvent("placeholderIndexChange", 1);
        await sendListEvent("placeholderIndexChange", 0);

        expect(spies.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
    });

    it.each([
        ["adds", () => buildChip({ label: "Podcast", sortIndex: -1 }), ["Commissions", "Podcast", "Video", "Blog"]],
        ["archives", (chip) => editRecord(chip, { archived: true }, NOW), ["Commissions", "Blog"]],
        ["renames", (chip) => editRecord(chip, { label: "Vlog" }, NOW), ["Commissions", "Vlog", "Blog"]],
    ])(
        "drops the dragged chip when a sync %s another during the drag",
        async (_change, getRemoteChip, expectedLabels) => {
            await services.syncStore.connectAccount({ serverUrl: "https://cloud.example.com/", ...TEST_LOGIN });
            await services.syncStore.writeRecords(buildRecords({ chips: [getRemoteChip(buildStarterChips()[0])] }));

            await sendListEvent("dragBegin", 2);
            await changeAppState("active");
            await sendListEvent("dragEnd", { from: 2, to: 0 });

            expect(getChipLabels()).toEqual(expectedLabels);
        }
    );

    it.each([
        ["Blog", "Move up", ["Blog", "Video", "Commissions"]],
        ["Blog", "Move down", ["Video", "Commissions", "Blog"]],
        ["Commissions", "Move to top", ["Commissions", "Video", "Blog"]],
    ])("applies to %s the menu item %s", async (label, itemName, expectedLabels) => {
        await selectMenuItem(`Options for ${label}`, itemName);

        expect(getChipLabels()).toEqual(expectedLabels);
    });

    it("announces the position after a screen-reader action", async () => {
        await triggerEvent(screen.getByLabelText("Video, 1 entry"), "accessibilityAction", {
            nativeEvent: { actionName: "Move down" },
        });

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Video moved to position 2 of 3");
    });

    it.each(["Move down", "Archive"])("undoes %s from the toast", async (itemName) => {
        await selectMenuItem("Options for Video", itemName);

        await pressButton("Undo");

        expect(getChipLabels()).toEqual(["Video", "Blog", "Commissions"]);
    });

    it("puts a restored chip last", async () => {
        await selectMenuItem("Options for Video", "Archive");

        await pressButton("Restore Video");

        expect(getChipLabels()).toEqual(["Blog", "Commissions", "Video"]);
    });

    it("puts a new chip last, trimmed", async () => {
        await pressButton("Add platform");
        await submitLabel(" Podcast ");

        expect(getChipLabels()).toEqual(["Video", "Blog", "Commissions", "Podcast"]);
    });

    it("renames a chip to its own label in another case", async () => {
        await selectMenuItem("Options for Video", "Rename");
        await submitLabel("VIDEO");

        expect(getChipLabels()[0]).toBe("VIDEO");
    });

    it.each([
        [" ", "Label required"],
        ["ｂｌｏｇ", "This label is already in the list"],
        ["動".repeat(41), "Label can have at most 40 characters"],
    ])("answers the label %j with '%s'", async (label, expectedHint) => {
        await pressButton("Add platform");
        await submitLabel(label);

        expectText(expectedHint);
    });

    it("has an empty state", async () => {
        for (const label of getChipLabels()) {
            await selectMenuItem(`Options for ${label}`, "Archive");
        }

        expectText("No chips here yet");
    });
});

describe("the entry form", () => {
    it.each([
        ["Podcast", "Podcast"],
        ["video ", "Video"],
    ])("after adding %j selects %s", async (label, expectedLabel) => {
        await openNewEntry();

        await pressButton("Add platform");
        await submitLabel(label);

        expect(screen.getByRole("radio", { name: expectedLabel })).toBeChecked();
    });

    it("opens the manager on that row's kind and keeps the draft", async () => {
        await openNewEntry();
        await enterText("Amount", "75");

        await pressButton("Edit income types");
        expect(getChipLabels()).toEqual(["Sponsorship", "Ad revenue", "Sales"]);
        await pressButton("Back");

        expect(screen.getByLabelText("Amount")).toHaveDisplayValue("75");
    });

    it("offers an archived chip only to an entry that has it", async () => {
        await openEditForm("Logo design");
        await pressButton("Edit platforms");

        await selectMenuItem("Options for Video", "Archive");
        await selectMenuItem("Options for Blog", "Archive");
        await pressButton("Back");

        expect(getFormPlatforms()).toEqual(["Commissions", "Video"]);
    });
});
