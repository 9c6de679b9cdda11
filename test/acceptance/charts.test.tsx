import { STARTER_CHIP_IDS } from "@gigtally/core";
import { screen, within } from "@testing-library/react-native";
import { buildEntry } from "../builders";
import { renderApp } from "../renderApp";
import { expectText, openTab, selectMenuItem, selectOption } from "../userActions";

const openCharts = async (...entries) => {
    await renderApp({
        now: "2027-01-07T12:00:00.000Z",
        entries: entries.map((fields) => buildEntry({ earnedDate: "2027-01-02", ...fields })),
    });
    await openTab("Charts");
};

const getChart = (title) => within(screen.getByTestId(`chart-${title}`));
const getSummaryItems = (title) => getChart(title).getByRole("img").props["aria-label"].split("; ");

describe("income earned in December and paid in January, with an expense in November", () => {
    beforeEach(() =>
        openCharts(
            { status: "paid", earnedDate: "2026-12-20", paidDate: "2027-01-05" },
            { kind: "expense", amountMinor: "30", earnedDate: "2026-11-01" }
        )
    );

    it.each([
        ["Earned", ["Nov 2026: −€30.00", "Dec 2026: €100.00", "Jan 2027: €0.00"]],
        ["Received", ["Nov 2026: −€30.00", "Dec 2026: €0.00", "Jan 2027: €100.00"]],
    ])("under %s ends with %j", async (basis, expectedItems) => {
        await selectOption(basis);

        expect(getSummaryItems("Monthly net").slice(9)).toEqual(expectedItems);
    });

    it("ends with December for the period 2026", async () => {
        await selectMenuItem("Last 12 months", "2026");

        expect(getSummaryItems("Monthly net")[11]).toBe("Dec 2026: €100.00");
    });

    it("has no expense slice for this month", async () => {
        await selectMenuItem("Last 12 months", "This month");

        expect(getChart("Expenses by category").getByText("Nothing to show for this period.")).toBeOnTheScreen();
    });
});

describe("the forecast", () => {
    beforeEach(() =>
        openCharts(
            { status: "paid", amountMinor: "500", paidDate: "2027-01-03" },
            { kind: "expense", amountMinor: "100", earnedDate: "2027-01-05" },
            { status: "pitched", amountMinor: "1000" },
            { kind: "barter", amountMinor: "80" },
            { status: "awaiting", amountMinor: "200", expectedPayDate: "2026-12-20" },
            { kind: "expense", amountMinor: "50", earnedDate: "2027-02-01" },
            { status: "awaiting", amountMinor: "300", deadline: "2027-01-10" },
            { status: "in_progress", amountMinor: "400", earnedDate: "2027-01-31" }
        )
    );

    it("applies each entry on its date", () => {
        expect(getSummaryItems("Next 90 days")).toEqual([
            "Jan 7: €700.00",
            "Feb 1: €650.00",
            "Feb 9: €950.00",
            "Mar 2: €1,350.00",
        ]);
    });

    it("gives the sum that is already late", () => {
        expectText("Includes €200.00 that is already late");
    });
});

it("has an Unassigned slice", async () => {
    await openCharts({ amountMinor: "60", platformId: STARTER_CHIP_IDS.video }, { amountMinor: "40" });

    expect(getSummaryItems("By platform")).toEqual(["Video: €60.00, 60%", "Unassigned: €40.00, 40%"]);
});

it.each(["Monthly net", "Next 90 days", "By platform", "By income type"])(
    "names under '%s' what it could not convert",
    async (title) => {
        await openCharts({ currency: "TWD" });

        expect(getChart(title).getByText("Not converted: NT$100.00")).toBeOnTheScreen();
    }
);

it("shows an empty state for each chart", async () => {
    await openCharts();

    expect(screen.getAllByText(/^(No income or expenses|Cases in progress|Nothing to show)/)).toHaveLength(5);
});
