import { buildEntry, buildFixedEntry, buildSnapshot, NOW } from "@gigtally/test/builders";
import { createSeededServices, launchStore, saveEntryChanges } from "@gigtally/test/testStore";
import { advanceClock, enterForeground } from "../device/thunks";
import { selectEntries } from "../entries/selectors";
import { refreshRatesManually } from "./thunks";

const HOUR_MS = 60 * 60 * 1000;
const snapshot = buildSnapshot();

let services, store;

const launchWithRates = async (records = {}, mode = "succeed") => {
    services = await createSeededServices({ snapshots: [snapshot], ...records });
    services.rateSource.mode = mode;
    store = await launchStore(services);
    await jest.advanceTimersByTimeAsync(50);
};

const dispatchAfter = async (elapsedMs, createThunk) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    await store.dispatch(createThunk());
    await jest.advanceTimersByTimeAsync(0);
};

const buildProvisionalEntry = (earnedDate) =>
    buildEntry({ currency: "USD", rateMode: "fixed", fixedRateProvisional: true, earnedDate });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe.each([
    ["on foreground", enterForeground],
    ["while the app stays open", advanceClock],
])("%s", (_trigger, createThunk) => {
    it.each([
        [5.9, 1],
        [6, 2],
    ])("after %d hours has made %d requests", async (hourCount, expectedCount) => {
        await launchWithRates();

        await dispatchAfter(hourCount * HOUR_MS, createThunk);

        expect(services.rateSource.latestRequestCount).toBe(expectedCount);
    });
});

it("keeps the refresh interval across a restart", async () => {
    await launchWithRates();

    await launchStore(services);

    expect(services.rateSource.latestRequestCount).toBe(1);
});

it("does not start the interval with a failed refresh", async () => {
    await launchWithRates({}, "fail");

    await dispatchAfter(0, enterForeground);

    expect(services.rateSource.latestRequestCount).toBe(2);
});

it("does not restart the interval with a manual refresh", async () => {
    await launchWithRates();

    await dispatchAfter(5 * HOUR_MS, refreshRatesManually);
    await dispatchAfter(HOUR_MS, enterForeground);

    expect(services.rateSource.latestRequestCount).toBe(3);
});

it("keeps the timestamps when it replaces a provisional rate", async () => {
    const entry = buildProvisionalEntry("2024-05-10");

    await launchWithRates({ entries: [entry] });

    expect(selectEntries(store.getState())).toEqual([
        { ...entry, fixedRate: "1.08", fixedRateDate: "2024-05-10", fixedRateProvisional: false },
    ]);
});

it("finalizes a date before the first publication without a rate", async () => {
    await launchWithRates({ entries: [buildProvisionalEntry("1998-06-01")] });

    expect(selectEntries(store.getState())).toMatchObject([{ fixedRate: null, fixedRateProvisional: false }]);
});

it("fetches a missing fixed snapshot", async () => {
    await launchWithRates({ entries: [buildFixedEntry(snapshot)] });

    expect(store.getState().rates.fixedSnapshots).toEqual({ [snapshot.date]: snapshot });
});

it("ignores a reply for an earnedDate that has been edited since the request", async () => {
    const entry = buildProvisionalEntry("2024-03-01");
    await launchWithRates({ entries: [entry] }, "fail");
    jest.spyOn(services.rateSource, "fetchSnapshotForDate").mockImplementationOnce(async (date) => {
        await saveEntryChanges(store, entry, { earnedDate: "2024-04-02" });
        return buildSnapshot({ date });
    });

    await store.dispatch(refreshRatesManually());

    expect(selectEntries(store.getState())).toMatchObject([{ earnedDate: "2024-04-02", fixedRateProvisional: true }]);
});
