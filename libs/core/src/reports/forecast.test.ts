import { buildContext, buildEntry } from "@gigtally/test/builders";
import { computeForecast } from "./forecast";

const forecastEntries = (...entries) => computeForecast(entries.map(buildEntry), "2027-01-07", buildContext());

it("has 90 points from today", () => {
    const dates = forecastEntries().points.map(({ date }) => date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([90, "2027-01-07", "2027-04-06"]);
});

it.each([
    [{ status: "awaiting", expectedPayDate: "2027-04-06" }, "100"],
    [{ status: "awaiting", expectedPayDate: "2027-04-07" }, "0"],
    [{ status: "paid", paidDate: "2026-12-31" }, "0"],
    [{ kind: "expense", earnedDate: "2027-01-07" }, "0"],
    [{ kind: "expense", earnedDate: "2027-01-08" }, "-100"],
])("closes with %j at %s", (fields, expectedValue) => {
    expect(forecastEntries(fields).closingTotal.value.toFixed()).toBe(expectedValue);
});

it("does not count a payment expected today as past due", () => {
    expect(forecastEntries({ status: "awaiting", expectedPayDate: "2027-01-07" }).pastDueValue.toFixed()).toBe("0");
});
