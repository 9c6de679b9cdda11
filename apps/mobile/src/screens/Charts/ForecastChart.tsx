import { selectForecast } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";
import { VictoryArea, VictoryAxis, VictoryChart } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { ChartPanel } from "./ChartPanel";
import { useChartLayout } from "./useChartLayout";

const TICK_DAY_INDEXES = [0, 40, 80];

export const ForecastChart: FC = () => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatDate, formatMoney } = useFormatters();
    const { points, closingTotal, pastDueValue, entryCount } = useAppSelector(selectForecast);
    const data = points.map(({ value }, index) => ({ x: index, y: value.toNumber() }));
    const { chartProps, timeAxisProps, valueAxisProps } = useChartLayout(data.map(({ y }) => y));
    const changedPoints = points.filter((point, index) => !points[index - 1]?.value.equals(point.value));
    const tickLabels = points
        .filter((_, index) => TICK_DAY_INDEXES.includes(index))
        .map(({ date }, index) => (index === 0 ? t("charts.today") : formatDate(date, "monthDay")));
    return (
        <ChartPanel
            title={t("charts.forecast")}
            caption={
                pastDueValue.isZero()
                    ? t("charts.forecastStart")
                    : t("charts.forecastPastDue", { amount: formatMoney(pastDueValue) })
            }
            total={closingTotal}
            isEmpty={entryCount === 0}
            emptyMessage={t("charts.forecastEmpty")}
            summary={changedPoints
                .map(({ date, value }) => `${formatDate(date, "monthDay")}: ${formatMoney(value)}`)
                .join("; ")}
        >
            <VictoryChart {...chartProps} domainPadding={{ y: 4 }}>
                <VictoryAxis {...valueAxisProps} />
                <VictoryAxis {...timeAxisProps} tickValues={TICK_DAY_INDEXES} tickFormat={tickLabels} />
                <VictoryArea
                    data={data}
                    interpolation="stepAfter"
                    style={{
                        data: { stroke: colors.primary, strokeWidth: 2, fill: colors.primary, fillOpacity: 0.14 },
                    }}
                />
            </VictoryChart>
        </ChartPanel>
    );
};
