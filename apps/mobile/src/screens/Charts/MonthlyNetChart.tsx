import { type ReportOptions, selectMonthlyNet } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";
import { VictoryBar } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { ChartPanel } from "./ChartPanel";
import { TimeChart } from "./TimeChart";

/** Twelve labels would collide on a phone. */
const TICK_MONTH_INDEXES = [1, 3, 5, 7, 9, 11];

export const MonthlyNetChart: FC<{ options: ReportOptions }> = ({ options }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatDate, formatMoney } = useFormatters();
    const { months, total, entryCount } = useAppSelector((state) => selectMonthlyNet(state, options));
    const bars = months.map(({ month, value }, index) => ({
        x: index,
        y: value.toNumber(),
        tickLabel: formatDate(month, "month"),
    }));
    const monthNames = months.map(({ month }) => formatDate(month, "yearMonth"));
    return (
        <ChartPanel
            title={t("charts.monthlyNet")}
            caption={`${monthNames[0]} – ${monthNames[monthNames.length - 1]}`}
            total={total}
            isEmpty={entryCount === 0}
            emptyMessage={t("charts.monthlyNetEmpty")}
            summary={months.map(({ value }, index) => `${monthNames[index]}: ${formatMoney(value)}`).join("; ")}
        >
            <TimeChart points={bars} tickIndexes={TICK_MONTH_INDEXES}>
                <VictoryBar
                    data={bars}
                    barRatio={0.8}
                    style={{ data: { fill: ({ datum }) => (datum.y < 0 ? colors.error : colors.primary) } }}
                />
            </TimeChart>
        </ChartPanel>
    );
};
