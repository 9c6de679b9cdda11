import { buildEcbFeed } from "@gigtally/test/buildEcbFeed";
import { startLoopbackServer } from "@gigtally/test/loopbackServer";
import { createEcbRateSource } from "./ecbRateSource";

const DAILY_PATH = "/eurofxref-daily.xml";
const RECENT_PATH = "/eurofxref-hist-90d.xml";
const HISTORY_PATH = "/eurofxref-hist.xml";

const buildDay = (date, usdRate) => ({ date, rates: { USD: usdRate, JPY: "135.00" } });
const RECENT_DAYS = [buildDay("2024-11-04", "1.0904"), buildDay("2024-11-01", "1.0885")];
const RECENT_FEED = buildEcbFeed(RECENT_DAYS);

let server, bodies, requestedPaths, rateSource;

beforeEach(async () => {
    requestedPaths = [];
    bodies = {
        [DAILY_PATH]: buildEcbFeed(RECENT_DAYS.slice(0, 1)).replaceAll('"', "'").replaceAll("><", ">\r\n\t<") + "\r\n",
        [RECENT_PATH]: RECENT_FEED,
        [HISTORY_PATH]: buildEcbFeed([...RECENT_DAYS, buildDay("2020-03-02", "1.11"), buildDay("1999-01-04", "1.17")]),
    };
    server = await startLoopbackServer(({ url }, response) => {
        requestedPaths.push(url);
        response.writeHead(bodies[url] === null ? 503 : 200).end(bodies[url] ?? RECENT_FEED);
    });
    rateSource = createEcbRateSource(server.url);
});

afterEach(() => {
    server.stopServer();
    jest.useRealTimers();
});

it("reads the daily feed with its rates as strings", async () => {
    await expect(rateSource.fetchLatestSnapshot()).resolves.toMatchObject({ ...RECENT_DAYS[0], base: "EUR" });
});

it("resolves a Sunday to the Friday before it", async () => {
    await expect(rateSource.fetchSnapshotForDate("2024-11-03")).resolves.toMatchObject(RECENT_DAYS[1]);
});

it("requests only the 90-day feed for its oldest date", async () => {
    await rateSource.fetchSnapshotForDate("2024-11-01");

    expect(requestedPaths).toEqual([RECENT_PATH]);
});

it("reads the full history for a date before the 90-day feed", async () => {
    await expect(rateSource.fetchSnapshotForDate("2024-10-31")).resolves.toMatchObject({ date: "2020-03-02" });
});

it("resolves to null before the first publication", async () => {
    await expect(rateSource.fetchSnapshotForDate("1999-01-03")).resolves.toBeNull();
});

it("downloads each history feed once for concurrent and later requests", async () => {
    await Promise.all(["2020-03-02", "2001-01-01", "2024-11-04"].map(rateSource.fetchSnapshotForDate));
    await rateSource.fetchSnapshotForDate("2010-01-01");

    expect(requestedPaths).toEqual([RECENT_PATH, HISTORY_PATH]);
});

describe("6 hours after a download", () => {
    beforeEach(async () => {
        await rateSource.fetchSnapshotForDate("2024-11-05");
        bodies[RECENT_PATH] = buildEcbFeed([buildDay("2024-11-05", "1.09"), ...RECENT_DAYS]);
        jest.useFakeTimers({ now: Date.now() + 6 * 60 * 60 * 1000, advanceTimers: true });
    });

    it("downloads again for a date after the copy's newest", async () => {
        await expect(rateSource.fetchSnapshotForDate("2024-11-05")).resolves.toMatchObject({ date: "2024-11-05" });
    });

    it("keeps using the copy for its own dates", async () => {
        await rateSource.fetchSnapshotForDate("2024-11-04");

        expect(requestedPaths).toEqual([RECENT_PATH]);
    });
});

describe.each([
    ["status 503", null],
    ["an empty body", ""],
    ["an HTML page", "<html><body>Are you human?</body></html>"],
    ["a truncated feed", RECENT_FEED.slice(0, -60)],
    ["a feed without days", buildEcbFeed([])],
    ["a day without rates", buildEcbFeed([{ date: "2024-11-04", rates: {} }])],
    ["a self-closing day", RECENT_FEED.replace(/<Cube time="2024-11-04">.*?<\/Cube>/, '<Cube time="2024-11-04"/>')],
    ...["0.00", "-1", "N/A", "1e3"].map((rate) => [`the rate ${rate}`, RECENT_FEED.replace("1.0904", rate)]),
])("given %s", (_description, body) => {
    it("rejects fetchLatestSnapshot", async () => {
        bodies[DAILY_PATH] = body;

        await expect(rateSource.fetchLatestSnapshot()).rejects.toThrow(/status 503|xml|Cube/);
    });

    it("recovers with the next good reply", async () => {
        bodies[RECENT_PATH] = body;
        await expect(rateSource.fetchSnapshotForDate("2024-11-04")).rejects.toThrow(/status 503|xml|Cube/);
        bodies[RECENT_PATH] = RECENT_FEED;

        await expect(rateSource.fetchSnapshotForDate("2024-11-04")).resolves.toMatchObject(RECENT_DAYS[0]);
    });
});
