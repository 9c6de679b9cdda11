import { formatCompactNumber } from "@gigtally/core";
import { selectFormatLocale, selectLanguage } from "@gigtally/redux";
import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";
import { useTheme } from "styled-components/native";
import type { VictoryAxis, VictoryChart } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { PANEL_PADDING, SCREEN_PADDING } from "../../theme/metrics";

interface ChartLayout {
    chartProps: ComponentProps<typeof VictoryChart>;
    timeAxisProps: ComponentProps<typeof VictoryAxis>;
    valueAxisProps: ComponentProps<typeof VictoryAxis>;
}

/** Returns the size and axes of a chart of values over time. Its value axis always includes 0. */
export const useChartLayout = (values: readonly number[]): ChartLayout => {
    const { colors, fonts } = useTheme();
    const { width } = useWindowDimensions();
    const language = useAppSelector(selectLanguage);
    const locale = useAppSelector(selectFormatLocale);
    const tickLabels = {
        fill: colors.onSurfaceVariant,
        fontFamily: fonts.bodySmall.fontFamily,
        fontSize: 11,
        padding: 6,
    };
    const padding = { top: 8, right: 4, bottom: 26, left: 44 };
    const minValue = Math.min(0, ...values);
    const maxValue = Math.max(0, ...values);
    return {
        chartProps: {
            width: width - 2 * (SCREEN_PADDING + PANEL_PADDING),
            height: 170,
            padding,
            domain: { y: [minValue, maxValue === minValue ? 1 : maxValue] },
        },
        // The offset keeps the labels below the plot instead of on the zero line, where negative bars would cover them.
        timeAxisProps: {
            orientation: "bottom",
            offsetY: padding.bottom,
            crossAxis: false,
            style: { axis: { stroke: "none" }, tickLabels },
        },
        valueAxisProps: {
            dependentAxis: true,
            crossAxis: false,
            offsetX: padding.left,
            tickCount: 4,
            tickFormat: (value: number) => formatCompactNumber(value, language, locale),
            style: { axis: { stroke: "none" }, grid: { stroke: colors.outlineVariant }, tickLabels },
        },
    };
};
