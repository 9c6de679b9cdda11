import { buildEntry, TODAY } from "@gigtally/test/builders";
import { getDateFlag } from "./cardFlags";

it.each([
    ["in_progress", "2024-05-10", "dueSoon"],
    ["awaiting", "2024-05-13", "dueSoon"],
    ["in_progress", "2024-05-14", null],
    ["paid", "2024-05-11", null],
    ["pitched", "2024-05-09", "overdue"],
    ["in_progress", "2024-05-09", "overdue"],
    ["awaiting", "2024-05-09", null],
])("on 2024-05-10 flags status %s with deadline %s as %s", (status, deadline, expectedFlag) => {
    expect(getDateFlag(buildEntry({ status, deadline }), "deadline", TODAY)).toBe(expectedFlag);
});

it.each([
    ["awaiting", "2024-05-09", "lateToPay"],
    ["awaiting", "2024-05-10", null],
    ["awaiting", null, null],
    ["in_progress", "2024-05-09", null],
])("on 2024-05-10 flags status %s with expectedPayDate %s as %s", (status, expectedPayDate, expectedFlag) => {
    expect(getDateFlag(buildEntry({ status, expectedPayDate }), "expectedPayDate", TODAY)).toBe(expectedFlag);
});
