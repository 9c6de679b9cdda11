import { type Entry, type EntryStatus, getDateFlag, getEntryChips, getOptionalDateFields } from "@gigtally/core";
import { selectChipsById, selectToday } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { type FC, memo } from "react";
import { useTranslation } from "react-i18next";
import { TouchableRipple } from "react-native-paper";
import { Caption } from "../../components/AppText";
import { DateFlag } from "../../components/DateFlag";
import { ConvertedAmount, EntryHeadline } from "../../components/EntryAmounts";
import { Card, Column, WrapRow } from "../../components/layout";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import type { TagTone } from "../../theme/createTheme";
import { PANEL_PADDING } from "../../theme/metrics";
import { Tag } from "./Tag";

const STATUS_TONES: Record<EntryStatus, TagTone> = {
    pitched: "neutral",
    in_progress: "info",
    awaiting: "warning",
    paid: "success",
};

const EntryDates: FC<{ entry: Entry }> = ({ entry }) => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const today = useAppSelector(selectToday);
    const items = getOptionalDateFields(entry).flatMap((field) => {
        const value = entry[field];
        if (value === null) {
            return [];
        }
        const date = formatShortDate(value);
        const flag = getDateFlag(entry, field, today);
        return flag === null ? (
            <Caption key={field}>{t(`ledger.dates.${field}`, { date })}</Caption>
        ) : (
            <DateFlag key={field} flag={flag} date={date} />
        );
    });
    return items.length > 0 && <WrapRow $gap={14}>{items}</WrapRow>;
};

export const EntryCard = memo<{ entry: Entry }>(function EntryCard({ entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatShortDate } = useFormatters();
    const [chip] = getEntryChips(entry, useAppSelector(selectChipsById));
    return (
        <Card style={{ marginBottom: 10 }}>
            <TouchableRipple
                testID="entry-card"
                role="button"
                onPress={() => navigation.navigate("CaseDetail", { entryId: entry.id })}
            >
                <Column $gap={6} style={{ paddingHorizontal: PANEL_PADDING, paddingVertical: 12 }}>
                    <EntryHeadline entry={entry} />
                    <WrapRow>
                        <WrapRow $gap={6} style={{ flexGrow: 1, flexBasis: "58%" }}>
                            {entry.status === null ? (
                                <Tag
                                    label={t(`kinds.${entry.kind}`)}
                                    icon={entry.kind === "barter" ? "gift-outline" : undefined}
                                />
                            ) : (
                                <Tag label={t(`statuses.${entry.status}`)} tone={STATUS_TONES[entry.status]} />
                            )}
                            {chip !== undefined && <Tag label={chip.label} />}
                            <Caption>{formatShortDate(entry.earnedDate)}</Caption>
                        </WrapRow>
                        <ConvertedAmount entry={entry} />
                    </WrapRow>
                    <EntryDates entry={entry} />
                </Column>
            </TouchableRipple>
        </Card>
    );
});
