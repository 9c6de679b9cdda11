import type { Notifications } from "@gigtally/core";
import * as ExpoNotifications from "expo-notifications";

const CHANNEL_ID = "reminders";

/** On Android, granted stays true when the user has turned the app's notifications off, while status does not. */
const isGranted = ({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean => status === "granted";

export const createNotifications = (): Notifications => {
    // Without a handler, a reminder that fires while the app is open is not shown.
    ExpoNotifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });
    return {
        async setChannelName(name) {
            await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
                name,
                importance: ExpoNotifications.AndroidImportance.DEFAULT,
            });
        },
        hasPermission: async () => isGranted(await ExpoNotifications.getPermissionsAsync()),
        requestPermission: async () => isGranted(await ExpoNotifications.requestPermissionsAsync()),
        async listScheduledNotifications() {
            const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
            return requests.map(({ identifier, content }) => ({
                id: identifier,
                entryId: String(content.data?.entryId),
                title: content.title ?? "",
                body: content.body ?? "",
                fireAt: String(content.data?.fireAt),
            }));
        },
        async scheduleNotification({ id, entryId, title, body, fireAt }) {
            await ExpoNotifications.scheduleNotificationAsync({
                identifier: id,
                // fireAt is also in data, because iOS reports a date trigger as an interval.
                content: { title, body, sound: true, data: { entryId, fireAt } },
                trigger: {
                    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                    date: new Date(fireAt),
                    channelId: CHANNEL_ID,
                },
            });
        },
        cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
        addTapListener(listener) {
            const reportTap = ({ notification }: ExpoNotifications.NotificationResponse): void => {
                ExpoNotifications.clearLastNotificationResponse();
                listener(String(notification.request.content.data?.entryId));
            };
            const launchResponse = ExpoNotifications.getLastNotificationResponse();
            if (launchResponse !== null) {
                reportTap(launchResponse);
            }
            const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
            return () => subscription.remove();
        },
    };
};
