import { NOW } from "@gigtally/test/builders";
import { getAvailableTheme, getTrialDaysLeft, hasProAccess } from "./entitlement";

it.each([
    [NOW, 7],
    ["2024-05-11T12:00:00.000Z", 6],
    ["2024-05-17T11:59:59.999Z", 1],
    ["2024-05-17T12:00:00.000Z", 0],
    ["2025-01-01T00:00:00.000Z", 0],
    ["2024-01-01T00:00:00.000Z", 7],
])("at %s leaves %d trial days", (now, expectedDays) => {
    expect(getTrialDaysLeft(NOW, now)).toBe(expectedDays);
});

it.each([true, false])("after the trial grants access only if proOwned, which is %s", (proOwned) => {
    expect(hasProAccess({ proOwned, trialStart: NOW }, "2024-05-17T12:00:00.000Z")).toBe(proOwned);
});

it("falls back to the free theme of the same brightness", () => {
    expect([1, 2, 3, 4, 5, 6].map((themeId) => getAvailableTheme(themeId, false))).toEqual([1, 2, 1, 1, 1, 2]);
});
