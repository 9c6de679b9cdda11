import { CHIP_KINDS, INCOME_BASES, type ReportPeriod } from "@gigtally/core";
import { type ReportOptions, selectHasProAccess, selectReportPeriods } from "@gigtally/redux";
import { useNavigationState } from "@react-navigation/native";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "../../components/ChoiceChip";
import { createChoiceItems } from "../../components/choices";
import { ScreenScrollView } from "../../components/layout";
import { PopupMenu } from "../../components/PopupMenu";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAppSelector } from "../../hooks/store";
import { BreakdownChart } from "./BreakdownChart";
import { ForecastChart } from "./ForecastChart";
import { MonthlyNetChart } from "./MonthlyNetChart";
import { ProLock } from "./ProLock";

const PeriodMenu: FC<{ value: ReportPeriod; onChange(period: ReportPeriod): void }> = ({ value, onChange }) => {
    const { t } = useTranslation();
    const options = useAppSelector(selectReportPeriods);
    const getLabel = (period: ReportPeriod): string =>
        typeof period === "number" ? t("charts.year", { year: period }) : t(`charts.${period}`);
    return (
        <View style={{ marginRight: 12 }}>
            <PopupMenu
                items={createChoiceItems({ options, value, getLabel, onChange })}
                renderAnchor={(openMenu) => (
                    <ChoiceChip label={getLabel(value)} trailingIcon="menu-down" onPress={openMenu} />
                )}
            />
        </View>
    );
};

export const ChartsScreen: FC = () => {
    const { t } = useTranslation();
    const hasProAccess = useAppSelector(selectHasProAccess);
    const [options, setOptions] = useState<ReportOptions>({ period: "last12Months", basis: "earned" });
    const isActiveTab = useNavigationState(({ routes, index }) => routes[index]?.name === "Charts");
    // A hidden tab stays mounted, and would compute every report again after each edit.
    if (!isActiveTab) {
        return null;
    }
    return (
        <Screen
            title={t("tabs.Charts")}
            actions={<PeriodMenu value={options.period} onChange={(period) => setOptions({ ...options, period })} />}
        >
            <ScreenScrollView>
                <SegmentedControl
                    label={t("kinds.income")}
                    options={INCOME_BASES}
                    value={options.basis}
                    getLabel={(basis) => t(`bases.${basis}`)}
                    onChange={(basis) => setOptions({ ...options, basis })}
                />
                <MonthlyNetChart options={options} />
                {hasProAccess ? (
                    <>
                        <ForecastChart />
                        {CHIP_KINDS.map((chipKind) => (
                            <BreakdownChart key={chipKind} chipKind={chipKind} options={options} />
                        ))}
                    </>
                ) : (
                    <>
                        <ProLock title={t("charts.forecast")} description={t("pro.features.forecast")} />
                        <ProLock title={t("charts.breakdownsTitle")} description={t("pro.features.breakdowns")} />
                    </>
                )}
            </ScreenScrollView>
        </Screen>
    );
};
