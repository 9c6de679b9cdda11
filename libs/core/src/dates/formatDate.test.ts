import { formatDate } from "./formatDate";

it.each([
    ["en-US", "Jan 1, 2026"],
    ["en-GB", "1 Jan 2026"],
    ["ja-JP", "2026年1月1日"],
    ["en-TH", "Jan 1, 2026"],
])("formats 2026-01-01 for %s as %s", (locale, expectedText) => {
    expect(formatDate("2026-01-01", locale)).toBe(expectedText);
});
