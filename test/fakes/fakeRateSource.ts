import type { RateSnapshot, RateSource } from "@gigtally/core";

const REQUEST_TIMEOUT_MS = 10_000;

export interface FakeRateSource extends RateSource {
    /** The publications, newest first. */
    snapshots: RateSnapshot[];
    mode: "succeed" | "fail" | "timeout";
    latestRequestCount: number;
}

/** Without snapshots every request fails, as if the device were offline. */
export const createFakeRateSource = (snapshots: RateSnapshot[] = []): FakeRateSource => {
    const fetchNewestSnapshot = async (): Promise<RateSnapshot> => {
        const {
            mode,
            snapshots: [newestSnapshot],
        } = fake;
        if (mode === "timeout") {
            await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        }
        if (mode !== "succeed" || newestSnapshot === undefined) {
            throw new Error(`mode is ${mode}, with ${fake.snapshots.length} snapshots`);
        }
        return newestSnapshot;
    };
    const stampSnapshot = (snapshot: RateSnapshot): RateSnapshot => ({
        ...snapshot,
        fetchedAt: new Date().toISOString(),
    });
    const fake: FakeRateSource = {
        snapshots,
        mode: "succeed",
        latestRequestCount: 0,
        async fetchLatestSnapshot() {
            fake.latestRequestCount += 1;
            return stampSnapshot(await fetchNewestSnapshot());
        },
        async fetchSnapshotForDate(date) {
            await fetchNewestSnapshot();
            const snapshot = fake.snapshots.find((candidate) => candidate.date <= date);
            return snapshot === undefined ? null : stampSnapshot(snapshot);
        },
    };
    return fake;
};
