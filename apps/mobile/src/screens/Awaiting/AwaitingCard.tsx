import { countDaysBetween, type Entry, isLateToPay } from "@gigtally/core";
import { selectToday } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { type FC, memo } from "react";
import { useTranslation } from "react-i18next";
import { TouchableRipple } from "react-native-paper";
import { AppButton } from "../../components/AppButton";
import { Caption } from "../../components/AppText";
import { ConvertedAmount, EntryHeadline } from "../../components/EntryAmounts";
import { IconText } from "../../components/IconText";
import { Card, Column, SplitRow, WrapRow } from "../../components/layout";
import { useAppSelector } from "../../hooks/store";
import { useChase } from "../../hooks/useChase";
import { useFormatters } from "../../hooks/useFormatters";
import { PANEL_PADDING } from "../../theme/metrics";

const DueDate: FC<{ entry: Entry }> = ({ entry }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const today = useAppSelector(selectToday);
    if (entry.expectedPayDate === null) {
        return <Caption>{t("awaiting.undated")}</Caption>;
    }
    const date = formatShortDate(entry.expectedPayDate);
    const count = Math.abs(countDaysBetween(today, entry.expectedPayDate));
    if (isLateToPay(entry, today)) {
        return (
            <IconText
                icon="alert-circle-outline"
                color="error"
                variant="labelMedium"
                text={t("awaiting.daysLate", { count, date })}
            />
        );
    }
    return <Caption>{count === 0 ? t("awaiting.dueToday", { date }) : t("awaiting.dueIn", { count, date })}</Caption>;
};

export const AwaitingCard = memo<{ entry: Entry; onMarkPaid(entry: Entry): void }>(function AwaitingCard({
    entry,
    onMarkPaid,
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const chasePayment = useChase();
    return (
        <Card style={{ marginTop: 8 }}>
            <TouchableRipple role="button" onPress={() => navigation.navigate("CaseDetail", { entryId: entry.id })}>
                <Column $gap={4} style={{ paddingHorizontal: PANEL_PADDING, paddingTop: 12, paddingBottom: 6 }}>
                    <EntryHeadline entry={entry} />
                    <SplitRow>
                        <DueDate entry={entry} />
                        <ConvertedAmount entry={entry} />
                    </SplitRow>
                </Column>
            </TouchableRipple>
            <WrapRow style={{ justifyContent: "flex-end", paddingHorizontal: PANEL_PADDING, paddingBottom: 12 }}>
                <AppButton icon="send-outline" label={t("chase.action")} onPress={() => chasePayment(entry)} />
                <AppButton
                    mode="contained-tonal"
                    label={t("pipeline.actions.paid")}
                    onPress={() => onMarkPaid(entry)}
                />
            </WrapRow>
        </Card>
    );
});
