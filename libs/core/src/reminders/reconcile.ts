import isEqual from "fast-deep-equal";
import type { IsoTimestamp } from "../dates";

/** iOS keeps at most 64 scheduled notifications. */
const MAX_SCHEDULED_NOTIFICATIONS = 60;

export interface ReminderNotification {
    id: string;
    entryId: string;
    title: string;
    body: string;
    fireAt: IsoTimestamp;
}

export interface NotificationChanges {
    idsToCancel: string[];
    notificationsToSchedule: ReminderNotification[];
}

const includesNotification = (notifications: readonly ReminderNotification[], target: ReminderNotification): boolean =>
    notifications.some((notification) => notification.id === target.id && isEqual(notification, target));

/**
 * Returns the changes that make the OS's scheduledNotifications match expectedNotifications, which is soonest first.
 * An expected notification whose time has passed is neither scheduled nor cancelled: Android can deliver it late.
 */
export const getNotificationChanges = (
    expectedNotifications: readonly ReminderNotification[],
    scheduledNotifications: readonly ReminderNotification[],
    now: IsoTimestamp
): NotificationChanges => {
    const upcoming = expectedNotifications.filter(({ fireAt }) => fireAt > now).slice(0, MAX_SCHEDULED_NOTIFICATIONS);
    const retained = [...expectedNotifications.filter(({ fireAt }) => fireAt <= now), ...upcoming];
    return {
        idsToCancel: scheduledNotifications
            .filter((scheduled) => !includesNotification(retained, scheduled))
            .map(({ id }) => id),
        notificationsToSchedule: upcoming.filter((expected) => !includesNotification(scheduledNotifications, expected)),
    };
};
