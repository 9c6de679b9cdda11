import type { IsoDate } from "../dates";
import type { Entry } from "../entries";
import { readFixedRate } from "./fixedRate";
import type { RateSnapshot, StoredRates } from "./types";

/** Returns the date to fetch for entry if its rate is provisional or its fixed snapshot is missing, else null. */
export const getPendingRateDate = (entry: Entry, fixedSnapshots: StoredRates["fixedSnapshots"]): IsoDate | null => {
    if (entry.rateMode === "live") {
        return null;
    }
    if (entry.fixedRateProvisional) {
        return entry.earnedDate;
    }
    return entry.fixedRateDate !== null && !(entry.fixedRateDate in fixedSnapshots) ? entry.fixedRateDate : null;
};

/** Replaces a provisional rate. The timestamps stay, so that the correction never outranks a user's edit. */
export const finalizeFixedRate = (entry: Entry, snapshot: RateSnapshot | null): Entry => ({
    ...entry,
    ...readFixedRate(entry.currency, snapshot),
    fixedRateProvisional: false,
});
