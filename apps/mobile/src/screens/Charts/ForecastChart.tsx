import { selectForecast } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";
import { VictoryArea } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { ChartPanel } from "./ChartPanel";
import { TimeChart } from "./TimeChart";

const TICK_DAY_INDEXES = [0, 40, 80];

export const ForecastChart: FC = () => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatDate, formatMoney } = useFormatters();
    const { points, closingTotal, pastDueValue, entryCount } = useAppSelector(selectForecast);
    const data = points.map(({ date, value }, index) => ({
        x: index,
        y: value.toNumber(),
        tickLabel: index === 0 ? t("charts.today") : formatDate(date, "monthDay"),
    }));
    const changedPoints = points.filter((point, index) => !points[index - 1]?.value.equals(point.value));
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
            <TimeChart points={data} tickIndexes={TICK_DAY_INDEXES}>
                <VictoryArea
                    data={data}
                    interpolation="stepAfter"
                    style={{
                        data: { stroke: colors.primary, strokeWidth: 2, fill: colors.primary, fillOpacity: 0.14 },
                    }}
                />
            </TimeChart>
        </ChartPanel>
    );
};
