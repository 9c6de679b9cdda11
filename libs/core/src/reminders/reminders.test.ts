import { buildEntry, TODAY } from "@gigtally/test/builders";
import { deriveReminders, getReminderTime } from "./reminders";

it.each([
    [3, "2027-03-27T08:00:00.000Z"],
    [0, "2027-03-30T07:00:00.000Z"],
])("fires %d days before 2027-03-30 at 9:00 in Berlin, across the clock change", (leadDays, expectedTime) => {
    expect(getReminderTime("2027-03-30", leadDays, "Europe/Berlin")).toBe(expectedTime);
});

it.each([{ deadlineLeadDays: null }, { deadline: null }, { status: "paid" }, { deadlineLeadDays: 7 }])(
    "derives no reminder with %j",
    (fields) => {
        expect(
            deriveReminders([buildEntry({ deadline: "2024-05-14", deadlineLeadDays: 1, ...fields })], TODAY, "UTC")
        ).toEqual([]);
    }
);

it("orders reminders by fireAt", () => {
    const entry = buildEntry({
        deadline: "2024-05-20",
        deadlineLeadDays: 0,
        expectedPayDate: "2024-05-25",
        paymentLeadDays: 7,
    });

    expect(deriveReminders([entry], TODAY, "UTC").map(({ kind }) => kind)).toEqual(["payment", "deadline"]);
});
