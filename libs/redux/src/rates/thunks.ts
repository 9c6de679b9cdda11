import {
    type Entry,
    finalizeFixedRate,
    getPendingRateDate,
    groupItems,
    type IsoDate,
    isWithinRefreshInterval,
    type RateSnapshot,
} from "@gigtally/core";
import { getCurrentTimestamp } from "../clock";
import { selectEntries } from "../entries/selectors";
import { recordsUpserted } from "../records/actions";
import type { AppThunk, RootState } from "../types";
import { refreshFailed, refreshStarted } from "./refreshSlice";
import { selectIsRefreshingRates } from "./selectors";
import { latestSnapshotFetched, refreshIntervalStarted } from "./slice";

const groupPendingEntries = (state: RootState): Map<IsoDate, Entry[]> =>
    groupItems(selectEntries(state), (entry) => getPendingRateDate(entry, state.rates.fixedSnapshots));

/** Applies fetched snapshots, keyed by requested date, to the entries that are still waiting for those dates. */
const applyFetchedSnapshots =
    (fetchedSnapshots: ReadonlyMap<IsoDate, RateSnapshot | null>): AppThunk =>
    (dispatch, getState) => {
        const { fixedSnapshots } = getState().rates;
        const entries: Entry[] = [];
        const newSnapshots: RateSnapshot[] = [];
        for (const [date, pendingEntries] of groupPendingEntries(getState())) {
            const fetchedSnapshot = fetchedSnapshots.get(date);
            if (fetchedSnapshot === undefined) {
                continue;
            }
            const storedSnapshot = fetchedSnapshot === null ? undefined : fixedSnapshots[fetchedSnapshot.date];
            if (fetchedSnapshot !== null && storedSnapshot === undefined) {
                newSnapshots.push(fetchedSnapshot);
            }
            const provisionalEntries = pendingEntries.filter((entry) => entry.fixedRateProvisional);
            entries.push(
                ...provisionalEntries.map((entry) => finalizeFixedRate(entry, storedSnapshot ?? fetchedSnapshot))
            );
        }
        if (entries.length > 0 || newSnapshots.length > 0) {
            dispatch(recordsUpserted({ entries, fixedSnapshots: newSnapshots }));
        }
    };

/** Replaces provisional rates and fetches missing fixed snapshots. A date whose fetch fails stays pending. */
export const resolvePendingRates =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { rateSource }) => {
        const fetchedSnapshots = new Map<IsoDate, RateSnapshot | null>();
        const pendingDates = [...groupPendingEntries(getState()).keys()];
        await Promise.allSettled(
            pendingDates.map(async (date) => fetchedSnapshots.set(date, await rateSource.fetchSnapshotForDate(date)))
        );
        if (fetchedSnapshots.size > 0) {
            dispatch(applyFetchedSnapshots(fetchedSnapshots));
        }
    };

/** Resolves to whether the fetch succeeded. A failure leaves the stored snapshots untouched. */
const refreshLatestSnapshot =
    (): AppThunk<Promise<boolean>> =>
    async (dispatch, _getState, { rateSource }) => {
        dispatch(refreshStarted());
        const snapshot = await rateSource.fetchLatestSnapshot().catch(() => null);
        dispatch(snapshot === null ? refreshFailed(getCurrentTimestamp()) : latestSnapshotFetched(snapshot));
        return snapshot !== null;
    };

export const isRefreshDue = (state: RootState): boolean => {
    const { lastAutomaticRefreshAt } = state.rates;
    const hasIntervalEnded =
        lastAutomaticRefreshAt === null || !isWithinRefreshInterval(lastAutomaticRefreshAt, getCurrentTimestamp());
    return hasIntervalEnded && !selectIsRefreshingRates(state);
};

/** Pending rates are retried even inside the refresh interval, because they are wrong until they are resolved. */
export const refreshRatesAutomatically = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (isRefreshDue(getState()) && (await dispatch(refreshLatestSnapshot()))) {
        dispatch(refreshIntervalStarted(getCurrentTimestamp()));
    }
    await dispatch(resolvePendingRates());
};

export const refreshRatesManually = (): AppThunk<Promise<void>> => async (dispatch) => {
    await dispatch(refreshLatestSnapshot());
    await dispatch(resolvePendingRates());
};
