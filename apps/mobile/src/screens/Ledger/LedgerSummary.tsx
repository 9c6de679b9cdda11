import { selectAwaitingTotal, selectMonthIncome, selectNeedsFirstSnapshot } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, HeroPanel, SplitRow } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { UnconvertedNote } from "../../components/UnconvertedNote";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { useRatesStatusText } from "../../hooks/useRatesStatusText";

export const LedgerSummary: FC = () => {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const monthIncome = useAppSelector(selectMonthIncome);
    const awaitingTotal = useAppSelector(selectAwaitingTotal);
    const needsFirstSnapshot = useAppSelector(selectNeedsFirstSnapshot);
    const ratesStatusText = useRatesStatusText();
    const month = formatDate(monthIncome.month, "month");
    const figures = [
        { name: "earned", label: t("ledger.earnedIn", { month }), total: monthIncome.earned },
        { name: "received", label: t("ledger.receivedIn", { month }), total: monthIncome.received },
        { name: "owed", label: t("ledger.stillOwed"), total: awaitingTotal },
    ];
    return (
        <Column>
            <HeroPanel>
                <SplitRow $gap={12} $rowGap={6}>
                    {figures.map(({ name, label, total }) => (
                        <View key={name} accessible>
                            <AppText variant="bodySmall" color="onHero">
                                {label}
                            </AppText>
                            <AppText
                                testID={`summary-${name}`}
                                variant="titleMedium"
                                color="onHero"
                                style={{ fontSize: 18 }}
                            >
                                {formatMoney(total.value)}
                            </AppText>
                        </View>
                    ))}
                </SplitRow>
                {figures.map(({ name, label, total }) => (
                    <UnconvertedNote key={name} label={label} total={total} color="onHero" />
                ))}
                <AppText variant="bodySmall" color="onHero">
                    {ratesStatusText}
                </AppText>
            </HeroPanel>
            {needsFirstSnapshot && <Notice message={t("rates.noSnapshot")} />}
        </Column>
    );
};
