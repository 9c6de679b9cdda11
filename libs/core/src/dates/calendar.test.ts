import { addDays, addMonths, countDaysBetween, getLocalDate, getMonthRange } from "./calendar";

it.each([
    ["Asia/Tokyo", "2027-01-01"],
    ["America/Los_Angeles", "2026-12-31"],
])("gives the date in %s at 00:30 Tokyo time as %s", (timeZone, expectedDate) => {
    expect(getLocalDate("2026-12-31T15:30:00.000Z", timeZone)).toBe(expectedDate);
});

it("adds days across a leap day", () => {
    expect(addDays("2024-02-28", 2)).toBe("2024-03-01");
});

it("subtracts months across a year", () => {
    expect(addMonths("2027-01", -11)).toBe("2026-02");
});

it("counts whole days across a clock change", () => {
    expect(countDaysBetween("2027-03-27", "2027-03-30")).toBe(3);
});

it("ends a month on its last day", () => {
    expect(getMonthRange("2024-02")).toEqual({ startDate: "2024-02-01", endDate: "2024-02-29" });
});
