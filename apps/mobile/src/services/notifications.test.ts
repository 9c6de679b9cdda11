import * as ExpoNotifications from "expo-notifications";
import { createNotifications } from "./notifications";

// An automatic mock would load the package, whose Android modules jest-expo does not provide.
jest.mock("expo-notifications", () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const reminder = { id: "a:payment", entryId: "a", title: "Logo", body: "Due", fireAt: "2024-05-17T00:00:00.000Z" };
const response = { notification: { request: { content: { data: { entryId: "a" } } } } };
const notifications = createNotifications();

it("shows a reminder while the app is in the foreground", async () => {
    const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("schedules a date trigger on the channel that it has created", async () => {
    await notifications.setChannelName("Reminders");
    await notifications.scheduleNotification(reminder);

    const [channelId] = ExpoNotifications.setNotificationChannelAsync.mock.lastCall;
    expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
        type: "date",
        date: new Date(reminder.fireAt),
        channelId,
    });
});

it("lists a notification as it was scheduled", async () => {
    await notifications.scheduleNotification(reminder);
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue(
        ExpoNotifications.scheduleNotificationAsync.mock.lastCall
    );

    expect(await notifications.listScheduledNotifications()).toEqual([reminder]);
});

it("cancels by id", async () => {
    await notifications.cancelNotification(reminder.id);

    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

it.each([
    ["granted", true],
    ["denied", false],
])("resolves a request with status %s to %s", async (status, hasPermission) => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ status, granted: true });

    expect(await notifications.requestPermission()).toBe(hasPermission);
});

it("reports the tap that launched the app", () => {
    const listener = jest.fn();
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(response);

    notifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([["a"]]);
});

it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null);
    notifications.addTapListener(listener);

    ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(listener.mock.calls).toEqual([["a"]]);
});
