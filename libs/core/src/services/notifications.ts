import type { ReminderNotification } from "../reminders";

export interface Notifications {
    /** Creates or renames the Android channel. Android shows no permission prompt until it exists. */
    setChannelName(name: string): Promise<void>;
    hasPermission(): Promise<boolean>;
    /** Prompts if the OS still allows it, and resolves to whether permission is granted. */
    requestPermission(): Promise<boolean>;
    listScheduledNotifications(): Promise<ReminderNotification[]>;
    scheduleNotification(notification: ReminderNotification): Promise<void>;
    cancelNotification(id: string): Promise<void>;
    /** Also reports the tap that launched the app. Returns a function that removes listener. */
    addTapListener(listener: (entryId: string) => void): () => void;
}
