import { screen, within } from "@testing-library/react-native";
import { buildEntry, buildFixedEntry, buildSnapshot } from "../builders";
import { advanceTime, renderApp, restartApp, returnToAppAt } from "../renderApp";
import {
    enterText,
    expectText,
    openEditForm,
    openNewEntry,
    openSetting,
    openTab,
    pickCurrency,
    pickDate,
    pressButton,
    pressText,
    triggerEvent,
} from "../userActions";

const MAY = buildSnapshot({ rates: { USD: "1.08" } });
const JUNE = buildSnapshot({ date: "2024-06-03", rates: { USD: "1.25" } });
const NOVEMBER = [
    buildSnapshot({ date: "2024-11-04", rates: { USD: "1.0904" } }),
    buildSnapshot({ date: "2024-11-01", rates: { USD: "1.0885" } }),
];
const JUNE_EVENING = "2024-06-03T18:00:00.000Z";
const NOVEMBER_EVENING = "2024-11-04T18:00:00.000Z";

const fillUsdEntry = async () => {
    await openNewEntry();
    await enterText("Amount", "100");
    await pickCurrency("Currency", "USD");
};

const saveUsdEntry = async (earnedDate) => {
    await fillUsdEntry();
    await pickDate("Earned date", earnedDate);
    await pressButton("Save");
};

const pullToRefresh = () => triggerEvent(screen.getByTestId("ledger-list"), "refresh");

const changeRefCurrency = async (currency) => {
    await openTab("Settings");
    await pickCurrency("Reference currency", currency);
    await openTab("Ledger");
};

const expectCardText = (text) => expect(within(screen.getByTestId("entry-card")).getByText(text)).toBeOnTheScreen();

describe("USD 100 fixed at 1.08", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp({ snapshots: [MAY] });
        await saveUsdEntry("2024-05-10");
    });

    it("is €92.59", () => {
        expectCardText("€92.59");
    });

    it("shows its rate, date and source on Case Detail", async () => {
        await pressText("Case #1");

        expectText("Fixed at 1 EUR = 1.08 USD · ECB, May 10, 2024");
    });

    it("keeps its value offline after the snapshot of its date has changed", async () => {
        services.rateSource.snapshots = [{ ...MAY, rates: { USD: "2" } }];
        await pullToRefresh();
        services.rateSource.mode = "fail";

        await restartApp(services);

        expectCardText("€92.59");
    });

    it("keeps its value after newer rates arrive and its notes are edited", async () => {
        services.rateSource.snapshots = [JUNE];
        await returnToAppAt(JUNE_EVENING);

        await openEditForm("Case #1");
        await enterText("Notes", "Invoice sent");
        await pressButton("Save");

        expectText("ECB rates of Jun 3");
        expectCardText("€92.59");
    });
});

it("keeps a fixed value while the reference currency goes EUR, JPY, EUR offline", async () => {
    const snapshot = buildSnapshot({ rates: { USD: "1.0779", JPY: "167.87" } });
    await renderApp({ entries: [buildFixedEntry(snapshot)], fixedSnapshots: [snapshot] });

    await changeRefCurrency("JPY");
    expectCardText("¥15,574");

    await changeRefCurrency("EUR");
    expectCardText("€92.77");
});

it("moves a live value with the newest snapshot", async () => {
    const services = await renderApp({ entries: [buildEntry({ currency: "USD" })], snapshots: [MAY] });
    services.rateSource.snapshots = [JUNE];

    await pullToRefresh();

    expectCardText("€80.00");
});

it("uses Friday's rate for an entry earned on Sunday", async () => {
    await renderApp({ now: NOVEMBER_EVENING, snapshots: NOVEMBER });

    await saveUsdEntry("2024-11-03");

    expectCardText("€91.87");
});

describe("an entry earned in November, saved with only June's snapshot while requests time out", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp({ now: JUNE_EVENING, snapshots: [JUNE] });
        services.rateSource.mode = "timeout";
        await returnToAppAt(NOVEMBER_EVENING);
        await saveUsdEntry("2024-11-01");
    });

    it("is provisional at June's rate", () => {
        expectCardText("€80.00 · provisional");
    });

    it("takes November's rate once online", async () => {
        Object.assign(services.rateSource, { mode: "succeed", snapshots: NOVEMBER });

        await pullToRefresh();

        expectCardText("€91.87");
    });

    it("shows the date of the stored rates after the timeout", async () => {
        await advanceTime(10_000);

        expectText("ECB rates of Jun 3 · Refresh failed");
    });
});

it("totals only the reference currency without a snapshot, and says why", async () => {
    const entries = [
        ["GBP", "30"],
        ["EUR", "10"],
        ["USD", "10"],
    ].map(([currency, amountMinor]) => buildEntry({ currency, amountMinor }));

    await renderApp({ entries, settings: { refCurrency: "GBP" } });

    expect(screen.getByTestId("summary-earned")).toHaveTextContent("£30.00");
    expectText(/^Exchange rates have not been downloaded yet/);
});

it.each([
    ["before", []],
    ["after", [MAY]],
])("totals TWD and names the USD %s the first refresh", async (_timing, snapshots) => {
    const entries = [buildEntry({ currency: "TWD", amountMinor: "3000" }), buildEntry({ currency: "USD" })];

    await renderApp({ entries, snapshots, settings: { refCurrency: "TWD" } });

    expect(screen.getByTestId("summary-earned")).toHaveTextContent("NT$3,000.00");
    expectText("Earned in May · Not converted: $100.00");
});

describe("the form", () => {
    beforeEach(async () => {
        await renderApp({
            now: "2024-05-11T12:00:00.000Z",
            snapshots: [MAY],
            entries: [buildEntry({ currency: "TWD" })],
        });
        await fillUsdEntry();
    });

    it("previews the converted amount with its rate", () => {
        expect(screen.getByTestId("rate-preview")).toHaveTextContent(/€92.59.*1 EUR = 1.08 USD · ECB, May 10, 2024/);
    });

    it("says that an earlier date is used", () => {
        expectText(/^None published for May 11/);
    });

    it("names a currency that has no rate", async () => {
        await pickCurrency("Currency", "TWD");

        expectText(/^The ECB has no TWD rate/);
    });

    it("lists a used currency after the reference currency, marked if it has no rate", async () => {
        await pressButton(/^Currency:/);

        expect(within(screen.getByTestId("currency-list")).getAllByRole("radio")[1]).toHaveTextContent(/TWD.*no rate/);
    });
});

it("lists current rates against the reference currency on the Rates screen", async () => {
    await renderApp({
        snapshots: [buildSnapshot({ rates: { USD: "1.25", JPY: "150" } })],
        settings: { refCurrency: "JPY" },
    });

    await openSetting("Exchange rates");

    expectText("1 USD = 120 JPY");
});
