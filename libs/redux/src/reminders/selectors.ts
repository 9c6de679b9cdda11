import { deriveReminders, formatDate, type ReminderNotification } from "@gigtally/core";
import { getTranslator } from "@gigtally/translations";
import { createSelector } from "@reduxjs/toolkit";
import { selectFormatLocale, selectTimeZone, selectToday } from "../device/selectors";
import { selectEntries } from "../entries/selectors";
import { selectLanguage } from "../settings/selectors";

const selectReminders = createSelector([selectEntries, selectToday, selectTimeZone], deriveReminders);

export const selectReminderNotifications = createSelector(
    [selectReminders, selectLanguage, selectFormatLocale],
    (reminders, language, locale): ReminderNotification[] => {
        const t = getTranslator(language);
        return reminders.map(({ id, entry, kind, dueDate, fireAt }) => ({
            id,
            entryId: entry.id,
            title: entry.name,
            body: t(`reminders.notification.${kind}`, { date: formatDate(dueDate, locale, "monthDay") }),
            fireAt,
        }));
    }
);
