import { NOW } from "@gigtally/test/builders";
import { getNotificationChanges } from "./reconcile";

const upcoming = { id: "a:payment", entryId: "a", title: "Logo", body: "Due", fireAt: "2024-05-11T09:00:00.000Z" };
const passed = { ...upcoming, fireAt: "2024-05-10T09:00:00.000Z" };

it("replaces a notification whose text has changed", () => {
    expect(getNotificationChanges([upcoming], [{ ...upcoming, title: "Old" }], NOW)).toEqual({
        idsToCancel: [upcoming.id],
        notificationsToSchedule: [upcoming],
    });
});

it("does not schedule a notification whose time has passed", () => {
    expect(getNotificationChanges([passed], [], NOW).notificationsToSchedule).toEqual([]);
});

it("does not cancel a notification that the OS has yet to deliver late", () => {
    expect(getNotificationChanges([passed], [passed], NOW).idsToCancel).toEqual([]);
});
