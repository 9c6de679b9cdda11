import { type ReportOptions, selectMonthlyNet } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";
import { VictoryAxis, VictoryBar, VictoryChart } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { ChartPanel } from "./ChartPanel";
import { useChartLayout } from "./useChartLayout";

export const MonthlyNetChart: FC<{ options: ReportOptions }> = ({ options }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatDate, formatMoney } = useFormatters();
    const { months, total, entryCount } = useAppSelector((state) => selectMonthlyNet(state, options));
    const bars = months.map(({ month, value }) => ({ x: month, y: value.toNumber() }));
    const { chartProps, timeAxisProps, valueAxisProps } = useChartLayout(bars.map(({ y }) => y));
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
            <VictoryChart {...chartProps} domainPadding={{ x: 14 }}>
                <VictoryAxis {...valueAxisProps} />
                {/* Twelve labels would collide on a phone. */}
                <VictoryAxis
                    {...timeAxisProps}
                    tickFormat={(month: string, index: number) => (index % 2 === 1 ? formatDate(month, "month") : "")}
                />
                <VictoryBar
                    data={bars}
                    barRatio={0.8}
                    style={{ data: { fill: ({ datum }) => (datum.y < 0 ? colors.error : colors.primary) } }}
                />
            </VictoryChart>
        </ChartPanel>
    );
};
