import type { IsoTimestamp } from "../dates";

const REFRESH_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Measures in both directions, so that a device clock that was set back cannot suspend refreshes. */
export const isWithinRefreshInterval = (timestamp: IsoTimestamp, now: IsoTimestamp): boolean =>
    Math.abs(Date.parse(now) - Date.parse(timestamp)) < REFRESH_INTERVAL_MS;
