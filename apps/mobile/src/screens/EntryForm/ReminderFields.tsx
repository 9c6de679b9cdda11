import {
    type EntryDraft,
    getOptionalDateFields,
    getReminderState,
    LEAD_DAYS_OPTIONS,
    REMINDER_FIELDS,
    REMINDER_KINDS,
    type ReminderKind,
} from "@gigtally/core";
import {
    requestNotificationPermission,
    selectHasNotificationPermission,
    selectNow,
    selectSettings,
    selectTimeZone,
} from "@gigtally/redux";
import type { FC } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { ChoiceChipGroup } from "../../components/ChoiceChip";
import { IconText } from "../../components/IconText";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";

const PermissionNotice: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { device } = useServices();
    // A toggle can arrive by sync before this device has asked, and until then iOS Settings has no such switch.
    const enableNotifications = async (): Promise<void> => {
        if (!(await dispatch(requestNotificationPermission()))) {
            await device.openSystemSettings();
        }
    };
    return (
        <TouchableRipple
            role="button"
            aria-label={t("reminders.permissionOff")}
            onPress={enableNotifications}
            style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }}
        >
            <IconText icon="bell-off-outline" color="error" variant="labelLarge" text={t("reminders.permissionOff")} />
        </TouchableRipple>
    );
};

const ReminderToggle: FC<{ kind: ReminderKind; draft: EntryDraft }> = ({ kind, draft }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatTimestamp } = useFormatters();
    const { defaultLeadDays } = useAppSelector(selectSettings);
    const hasPermission = useAppSelector(selectHasNotificationPermission);
    const { field } = useController<EntryDraft, `${ReminderKind}LeadDays`>({
        name: REMINDER_FIELDS[kind].leadDaysField,
    });
    const reminder = getReminderState(draft, kind, useAppSelector(selectNow), useAppSelector(selectTimeZone));
    const leadDays = reminder.state === "needsDate" ? null : field.value;
    const descriptions = {
        needsDate: t(`reminders.needsDate.${kind}`),
        off: undefined,
        paid: t("reminders.paid"),
        passed: t("reminders.passed"),
    };

    const toggleReminder = async (isOn: boolean): Promise<void> => {
        field.onChange(isOn ? defaultLeadDays : null);
        if (isOn && !hasPermission) {
            await dispatch(requestNotificationPermission());
        }
    };
    return (
        <View testID={`reminder-${kind}`}>
            <SwitchRow
                label={t(`reminders.kinds.${kind}`)}
                description={
                    reminder.state === "scheduled" ? formatTimestamp(reminder.fireAt) : descriptions[reminder.state]
                }
                value={leadDays !== null}
                isDisabled={reminder.state === "needsDate"}
                onChange={toggleReminder}
            />
            {leadDays !== null && (
                <ChoiceChipGroup
                    label={t("reminders.leadTime")}
                    options={LEAD_DAYS_OPTIONS}
                    value={leadDays}
                    getLabel={(days) => t(`reminders.leadDays.${days}`)}
                    onChange={field.onChange}
                />
            )}
            {leadDays !== null && !hasPermission && <PermissionNotice />}
        </View>
    );
};

export const ReminderFields: FC = () => {
    const draft = useWatch<EntryDraft>() as EntryDraft;
    return REMINDER_KINDS.filter((kind) => getOptionalDateFields(draft).includes(REMINDER_FIELDS[kind].dateField)).map(
        (kind) => <ReminderToggle key={kind} kind={kind} draft={draft} />
    );
};
