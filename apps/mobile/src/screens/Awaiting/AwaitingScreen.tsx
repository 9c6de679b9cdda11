import type { AwaitingGroup, Entry } from "@gigtally/core";
import { selectAwaitingEntries, selectAwaitingGroups, selectAwaitingTotal } from "@gigtally/redux";
import { FlashList } from "@shopify/flash-list";
import { type FC, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, LargeAmount, SectionTitle } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { Column, HeroPanel, SplitRow } from "../../components/layout";
import { MarkPaidDialog } from "../../components/MarkPaidDialog";
import { Screen } from "../../components/Screen";
import { UnconvertedNote } from "../../components/UnconvertedNote";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { SCREEN_PADDING } from "../../theme/metrics";
import { AwaitingCard } from "./AwaitingCard";

const isGroup = (row: AwaitingGroup | Entry): row is AwaitingGroup => "total" in row;

const TotalOwed: FC = () => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const total = useAppSelector(selectAwaitingTotal);
    const count = useAppSelector(selectAwaitingEntries).length;
    return (
        <HeroPanel accessible>
            <AppText variant="bodySmall" color="onHero">
                {t("awaiting.totalOwed", { count })}
            </AppText>
            <LargeAmount testID="awaiting-total" color="onHero">
                {formatMoney(total.value)}
            </LargeAmount>
            <UnconvertedNote total={total} color="onHero" />
        </HeroPanel>
    );
};

const GroupHeader: FC<{ group: AwaitingGroup }> = ({ group }) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    return (
        <Column testID="awaiting-group" $gap={2} style={{ marginTop: 16 }}>
            <SplitRow>
                <SectionTitle color={group.name === "late" ? "error" : "onSurfaceVariant"}>
                    {t(`awaiting.groups.${group.name}`)}
                </SectionTitle>
                <AppText variant="titleSmall" color="onSurfaceVariant">
                    {formatMoney(group.total.value)}
                </AppText>
            </SplitRow>
            <UnconvertedNote total={group.total} />
        </Column>
    );
};

export const AwaitingScreen: FC = () => {
    const { t } = useTranslation();
    const groups = useAppSelector(selectAwaitingGroups);
    const rows = useMemo(() => groups.flatMap((group) => [group, ...group.entries]), [groups]);
    const [entryToMarkPaid, setEntryToMarkPaid] = useState<Entry | null>(null);
    return (
        <Screen title={t("tabs.Awaiting")}>
            <FlashList
                data={rows}
                keyExtractor={(row) => (isGroup(row) ? row.name : row.id)}
                getItemType={(row) => (isGroup(row) ? "group" : "entry")}
                renderItem={({ item }) =>
                    isGroup(item) ? (
                        <GroupHeader group={item} />
                    ) : (
                        <AwaitingCard entry={item} onMarkPaid={setEntryToMarkPaid} />
                    )
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
                ListHeaderComponent={rows.length > 0 ? <TotalOwed /> : null}
                ListEmptyComponent={
                    <EmptyState icon="check" title={t("awaiting.empty")} message={t("awaiting.emptyHint")} />
                }
            />
            {entryToMarkPaid !== null && (
                <MarkPaidDialog entry={entryToMarkPaid} onClose={() => setEntryToMarkPaid(null)} />
            )}
        </Screen>
    );
};
