import { getNotificationChanges } from "@gigtally/core";
import { getTranslator } from "@gigtally/translations";
import { getCurrentTimestamp } from "../clock";
import { selectLanguage } from "../settings/selectors";
import type { AppThunk } from "../types";
import { selectReminderNotifications } from "./selectors";
import { permissionChecked } from "./slice";

/** Names the channel in the app's language and reads the permission, which can change in the system settings. */
export const prepareNotifications =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { notifications }) => {
        const t = getTranslator(selectLanguage(getState()));
        await notifications.setChannelName(t("reminders.title"));
        dispatch(permissionChecked(await notifications.hasPermission()));
    };

export const requestNotificationPermission =
    (): AppThunk<Promise<boolean>> =>
    async (dispatch, _getState, { notifications }) => {
        const hasPermission = await notifications.requestPermission();
        dispatch(permissionChecked(hasPermission));
        return hasPermission;
    };

export const reconcileReminders =
    (): AppThunk<Promise<void>> =>
    async (_dispatch, getState, { notifications }) => {
        const scheduled = await notifications.listScheduledNotifications();
        const expected = (await notifications.hasPermission()) ? selectReminderNotifications(getState()) : [];
        const { idsToCancel, notificationsToSchedule } = getNotificationChanges(
            expected,
            scheduled,
            getCurrentTimestamp()
        );
        for (const id of idsToCancel) {
            await notifications.cancelNotification(id);
        }
        for (const notification of notificationsToSchedule) {
            await notifications.scheduleNotification(notification);
        }
    };
