import { buildContext, buildSnapshot, NOW } from "@gigtally/test/builders";
import { chooseFixedRate } from "./fixedRate";

const chooseUsdRate = (earnedDate, storedRates, now = NOW) =>
    chooseFixedRate({ currency: "USD", rateMode: "fixed", earnedDate }, buildContext(storedRates), now);

it.each([
    ["2024-05-10", "2024-06-01T00:00:00.000Z", false],
    ["2024-05-11", "2024-05-10T17:59:00.000Z", false],
    ["2024-05-11", "2024-05-10T18:01:00.000Z", true],
    ["2024-05-09", NOW, true],
])(
    "takes the snapshot of 2024-05-10, fetched at noon, for earnedDate %s at %s with provisional %s",
    (earnedDate, now, fixedRateProvisional) => {
        expect(chooseUsdRate(earnedDate, { latestSnapshot: buildSnapshot() }, now)).toEqual({
            fixedRate: "1.08",
            fixedRateDate: "2024-05-10",
            fixedRateProvisional,
        });
    }
);

it("is provisional without a rate if nothing is stored", () => {
    expect(chooseUsdRate("2024-05-10", {})).toEqual({
        fixedRate: null,
        fixedRateDate: null,
        fixedRateProvisional: true,
    });
});

it("prefers the fixed snapshot to a latest snapshot of the same date", () => {
    const fixedSnapshots = { "2024-05-10": buildSnapshot({ rates: { USD: "1.07" } }) };

    expect(chooseUsdRate("2024-05-10", { latestSnapshot: buildSnapshot(), fixedSnapshots }).fixedRate).toBe("1.07");
});
