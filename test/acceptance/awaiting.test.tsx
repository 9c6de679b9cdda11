import { screen, within } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { renderApp } from "../renderApp";
import { expectText, openTab, pressButton } from "../userActions";

const buildAwaitingEntry = (name, expectedPayDate, overrides) =>
    buildEntry({ status: "awaiting", name, expectedPayDate, ...overrides });

const openAwaiting = async (...entries) => {
    const services = await renderApp({ entries });
    await openTab("Awaiting");
    return services;
};

it("says that nothing is owed if no case is awaiting payment", async () => {
    await openAwaiting(buildEntry({ status: "in_progress" }));

    expectText("Nothing owed right now.");
});

it("flags a past expectedPayDate as late to pay on the card", async () => {
    await renderApp({ entries: [buildAwaitingEntry("Yesterday", "2024-05-09")] });

    expectText("Late to pay · May 9");
});

describe("with cases in every group", () => {
    beforeEach(() =>
        openAwaiting(
            buildAwaitingEntry("Case undated", null),
            buildAwaitingEntry("Case in 8 days", "2024-05-18"),
            buildAwaitingEntry("Case in 7 days", "2024-05-17"),
            buildAwaitingEntry("Case today", "2024-05-10"),
            buildAwaitingEntry("Case yesterday", "2024-05-09")
        )
    );

    it("lists each case under its group", () => {
        expect(screen.getAllByText(/^(Case .*|Later?|Due within 7 days)$/).map(({ props }) => props.children)).toEqual([
            "Late",
            "Case yesterday",
            "Due within 7 days",
            "Case today",
            "Case in 7 days",
            "Later",
            "Case in 8 days",
            "Case undated",
        ]);
    });

    it("shows a subtotal for each group", () => {
        const subtotals = screen
            .getAllByTestId("awaiting-group")
            .map((group) => within(group).getByText(/^€/).props.children);

        expect(subtotals).toEqual(["€100.00", "€200.00", "€200.00"]);
    });

    it("shows the total owed", () => {
        expect(screen.getByTestId("awaiting-total")).toHaveTextContent("€500.00");
    });

    it("shows the late count on the tab", () => {
        expect(screen.getByTestId("tab-Awaiting")).toHaveAccessibleName("Awaiting, 1 late");
    });
});

it("removes a case that is marked paid", async () => {
    await openAwaiting(buildAwaitingEntry("Logo", null));

    await pressButton("Mark paid");
    await pressButton("Confirm");

    expectText("Nothing owed right now.");
});

it.each([
    ["2024-05-09", "was expected on May 9, 2024."],
    ["2024-05-10", "is expected on May 10, 2024."],
    [null, "when I can expect"],
])("chases a case expected on %s with '%s' and without its notes", async (expectedPayDate, expectedWording) => {
    const services = await openAwaiting(
        buildAwaitingEntry("Logo", expectedPayDate, { currency: "USD", notes: "Slow payer" })
    );
    const shareText = jest.spyOn(services.shareSheet, "shareText");

    await pressButton("Chase");

    const [text] = shareText.mock.lastCall;
    expect(text).toContain("$100.00 for “Logo”");
    expect(text).toContain(expectedWording);
    expect(text).not.toContain("Slow payer");
});
