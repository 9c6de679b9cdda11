import type { IsoDate, RateSnapshot, RateSource } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

/** Invented round figures. */
const SAMPLE_RATES = {
    AUD: "1.65",
    CAD: "1.48",
    CHF: "0.95",
    CNY: "7.8",
    GBP: "0.85",
    HKD: "8.4",
    JPY: "168.5",
    KRW: "1480",
    SGD: "1.45",
    USD: "1.08",
};

export const createSampleSnapshot = (date: IsoDate): RateSnapshot => ({
    date,
    base: "EUR",
    rates: SAMPLE_RATES,
    fetchedAt: new Date().toISOString(),
});

/** Replaces the ECB in a browser, which cannot read its feeds because they have no CORS headers. */
export const createSampleRateSource = (): RateSource => {
    const fake: RateSource & FakeModes<"succeed" | "failed"> = {
        modes: ["succeed", "failed"],
        mode: "succeed",
        fetchLatestSnapshot: () => fetchSnapshot(new Date().toISOString().slice(0, 10)),
        fetchSnapshotForDate: (date) => fetchSnapshot(date),
    };
    const fetchSnapshot = async (date: IsoDate): Promise<RateSnapshot> => {
        if (fake.mode === "failed") {
            throw new Error("mode is failed");
        }
        return createSampleSnapshot(date);
    };
    return fake;
};
