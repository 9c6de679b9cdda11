import type { IsoDate } from "../dates";
import type { RateSnapshot } from "../rates";

/** Both methods reject on a timeout, an error status or an invalid feed. */
export interface RateSource {
    fetchLatestSnapshot(): Promise<RateSnapshot>;
    /** Resolves to the latest publication on or before date, or null if date precedes the first publication. */
    fetchSnapshotForDate(date: IsoDate): Promise<RateSnapshot | null>;
}
