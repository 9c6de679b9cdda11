import { getPendingRateDate } from "@gigtally/core";
import { clockTicked, isLaunchOrForeground } from "../device/slice";
import { recordsUpserted } from "../records/actions";
import type { RootState, StartListening } from "../types";
import { isRefreshDue, refreshRatesAutomatically, resolvePendingRates } from "./thunks";

const RETRY_DELAY_MS = 5 * 60 * 1000;

const hasFailedRecently = ({ rateRefresh: { failedAt }, device: { now } }: RootState): boolean =>
    failedAt !== null && Math.abs(Date.parse(now) - Date.parse(failedAt)) < RETRY_DELAY_MS;

export const addRateListeners = (startListening: StartListening): void => {
    startListening({
        predicate: (action, state) =>
            isLaunchOrForeground(action) ||
            (clockTicked.match(action) && isRefreshDue(state) && !hasFailedRecently(state)),
        effect: (_action, { dispatch }) => dispatch(refreshRatesAutomatically()),
    });
    startListening({
        predicate: (action, { rates }) =>
            recordsUpserted.match(action) &&
            (action.payload.entries ?? []).some((entry) => getPendingRateDate(entry, rates.fixedSnapshots) !== null),
        effect: (_action, { dispatch }) => dispatch(resolvePendingRates()),
    });
};
