import { buildEntry } from "@gigtally/test/builders";
import { getIncomeDate } from "./recognition";

it.each([
    [{ status: "pitched" }, null, null],
    [{ status: "in_progress" }, "2024-05-10", null],
    [{ status: "awaiting" }, "2024-05-10", null],
    [{ status: "paid", paidDate: "2024-06-01" }, "2024-05-10", "2024-06-01"],
    [{ kind: "barter" }, "2024-05-10", null],
    [{ kind: "expense" }, null, null],
])("counts %j as earned on %s and received on %s", (fields, earnedDate, receivedDate) => {
    const entry = buildEntry(fields);

    expect([getIncomeDate(entry, "earned"), getIncomeDate(entry, "received")]).toEqual([earnedDate, receivedDate]);
});
