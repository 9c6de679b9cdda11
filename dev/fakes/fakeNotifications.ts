import type { Notifications, ReminderNotification } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

export interface FakeNotifications extends Notifications, FakeModes<"grantOnRequest" | "granted" | "denied"> {
    scheduledNotifications: ReminderNotification[];
    tapNotification(notification: ReminderNotification): void;
}

export const createFakeNotifications = (): FakeNotifications => {
    const tapListeners = new Set<(entryId: string) => void>();
    const fake: FakeNotifications = {
        modes: ["grantOnRequest", "granted", "denied"],
        mode: "grantOnRequest",
        scheduledNotifications: [],
        tapNotification: ({ entryId }) => tapListeners.forEach((listener) => listener(entryId)),
        setChannelName: async () => {},
        hasPermission: async () => fake.mode === "granted",
        async requestPermission() {
            fake.mode = fake.mode === "denied" ? "denied" : "granted";
            return fake.hasPermission();
        },
        listScheduledNotifications: async () => [...fake.scheduledNotifications],
        scheduleNotification: async (notification) => void fake.scheduledNotifications.push(notification),
        async cancelNotification(cancelledId) {
            fake.scheduledNotifications = fake.scheduledNotifications.filter(({ id }) => id !== cancelledId);
        },
        addTapListener(listener) {
            tapListeners.add(listener);
            return () => void tapListeners.delete(listener);
        },
    };
    return fake;
};
