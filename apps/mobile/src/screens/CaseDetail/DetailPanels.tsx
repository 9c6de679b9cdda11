import {
    CHIP_ID_FIELDS,
    type Entry,
    getChipKinds,
    getDateFlag,
    getOptionalDateFields,
    REMINDER_FIELDS,
    REMINDER_KINDS,
} from "@gigtally/core";
import { selectChipsById, selectToday } from "@gigtally/redux";
import type { FC, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Caption } from "../../components/AppText";
import { DateFlag } from "../../components/DateFlag";
import { Column, Panel, SplitRow } from "../../components/layout";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";

const DetailRow: FC<{ label: string; value: ReactNode }> = ({ label, value }) => {
    const { t } = useTranslation();
    return (
        <SplitRow accessible>
            <AppText color="onSurfaceVariant">{label}</AppText>
            {typeof value === "string" ? (
                <AppText>{value}</AppText>
            ) : (
                (value ?? <AppText color="onSurfaceVariant">{t("common.none")}</AppText>)
            )}
        </SplitRow>
    );
};

export const DatePanel: FC<{ entry: Entry }> = ({ entry }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useAppSelector(selectToday);
    return (
        <Panel>
            <DetailRow
                label={entry.kind === "expense" ? t("fields.date") : t("fields.earnedDate")}
                value={formatDate(entry.earnedDate)}
            />
            {getOptionalDateFields(entry).map((field) => {
                const date = entry[field] && formatDate(entry[field]);
                const flag = getDateFlag(entry, field, today);
                return (
                    <DetailRow
                        key={field}
                        label={t(`fields.${field}`)}
                        value={date && flag ? <DateFlag flag={flag} date={date} variant="labelLarge" /> : date}
                    />
                );
            })}
            {entry.status !== "paid" &&
                REMINDER_KINDS.map((kind) => {
                    const leadDays = entry[REMINDER_FIELDS[kind].leadDaysField];
                    return (
                        leadDays !== null && (
                            <DetailRow
                                key={kind}
                                label={t(`reminders.kinds.${kind}`)}
                                value={t(`reminders.leadDays.${leadDays}`)}
                            />
                        )
                    );
                })}
        </Panel>
    );
};

export const DescriptionPanel: FC<{ entry: Entry }> = ({ entry }) => {
    const { t } = useTranslation();
    const chipsById = useAppSelector(selectChipsById);
    return (
        <Panel>
            {getChipKinds(entry.kind).map((kind) => (
                <DetailRow
                    key={kind}
                    label={t(`chips.kinds.${kind}`)}
                    value={chipsById[entry[CHIP_ID_FIELDS[kind]] ?? ""]?.label}
                />
            ))}
            {entry.notes !== "" && (
                <Column $gap={2}>
                    <Caption>{t("fields.notes")}</Caption>
                    <AppText selectable>{entry.notes}</AppText>
                </Column>
            )}
        </Panel>
    );
};
