import { type IsoDate, isWithinRefreshInterval, type RateSnapshot, type RateSource } from "@gigtally/core";
import { type RequestLimits, sendRequest } from "../http/sendRequest";
import { type EcbFeed, indexFeed, readNewestSnapshot, readSnapshotForDate } from "./ecbFeed";

const ECB_BASE_URL = "https://www.ecb.europa.eu/stats/eurofxref/";
const FIRST_PUBLICATION_DATE: IsoDate = "1999-01-04";
const REQUEST_LIMITS: RequestLimits = { idleTimeoutMs: 10_000, maxResponseBytes: 32 * 1024 * 1024 };

type HistoryReader = (date: IsoDate) => Promise<RateSnapshot | null>;

const downloadFeed = async (url: string): Promise<EcbFeed> => {
    const response = await sendRequest<string>({ url }, REQUEST_LIMITS);
    if (response.status !== 200) {
        throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return indexFeed(response.data, new Date().toISOString());
};

/** A publication newer than feed can exist once feed is older than the refresh interval. */
const isCurrentForDate = (feed: EcbFeed, date: IsoDate): boolean =>
    isWithinRefreshInterval(feed.fetchedAt, new Date().toISOString()) || feed.days.some((day) => day.date >= date);

/** Keeps one history feed in memory. Concurrent reads share one download. */
const createHistoryReader = (url: string): HistoryReader => {
    let cachedFeed: EcbFeed | null = null;
    let pendingDownload: Promise<EcbFeed> | null = null;
    return async (date) => {
        if (cachedFeed === null || !isCurrentForDate(cachedFeed, date)) {
            pendingDownload ??= downloadFeed(url).finally(() => {
                pendingDownload = null;
            });
            cachedFeed = await pendingDownload;
        }
        try {
            return readSnapshotForDate(cachedFeed, date);
        } catch (error) {
            cachedFeed = null;
            throw error;
        }
    };
};

/** baseUrl ends with "/". */
export const createEcbRateSource = (baseUrl: string = ECB_BASE_URL): RateSource => {
    const readRecentHistory = createHistoryReader(`${baseUrl}eurofxref-hist-90d.xml`);
    const readFullHistory = createHistoryReader(`${baseUrl}eurofxref-hist.xml`);
    return {
        fetchLatestSnapshot: async () => readNewestSnapshot(await downloadFeed(`${baseUrl}eurofxref-daily.xml`)),
        fetchSnapshotForDate: async (date) =>
            date < FIRST_PUBLICATION_DATE ? null : ((await readRecentHistory(date)) ?? readFullHistory(date)),
    };
};
