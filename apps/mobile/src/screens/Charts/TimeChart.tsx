import { formatCompactNumber } from "@gigtally/core";
import { selectFormatLocale, selectLanguage } from "@gigtally/redux";
import type { FC, ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import Svg from "react-native-svg";
import { useTheme } from "styled-components/native";
import { VictoryAxis, VictoryChart } from "victory-native";
import { useAppSelector } from "../../hooks/store";
import { PANEL_PADDING, SCREEN_PADDING } from "../../theme/metrics";

const HEIGHT = 170;
const PADDING = { top: 8, right: 6, bottom: 26, left: 44 };

interface TimeChartProps {
    /** x is the point's index. */
    points: { x: number; y: number; tickLabel: string }[];
    tickIndexes: number[];
    /** The Victory component that draws points. */
    children: ReactElement;
}

/** The axes of a chart of values over time. The value axis always includes 0. */
export const TimeChart: FC<TimeChartProps> = ({ points, tickIndexes, children }) => {
    const { colors, fonts } = useTheme();
    const language = useAppSelector(selectLanguage);
    const locale = useAppSelector(selectFormatLocale);
    const width = useWindowDimensions().width - 2 * (SCREEN_PADDING + PANEL_PADDING);
    const tickLabels = {
        fill: colors.onSurfaceVariant,
        fontFamily: fonts.bodySmall.fontFamily,
        fontSize: 11,
        padding: 6,
    };
    const minValue = Math.min(0, ...points.map(({ y }) => y));
    const maxValue = Math.max(1, ...points.map(({ y }) => y));
    // A plain Svg replaces Victory's container, which would claim the touches that scroll the screen.
    return (
        <Svg width={width} height={HEIGHT}>
            <VictoryChart
                standalone={false}
                width={width}
                height={HEIGHT}
                padding={PADDING}
                domain={{ x: [-0.6, points.length - 0.4], y: [minValue, maxValue] }}
                domainPadding={{ y: 4 }}
            >
                <VictoryAxis
                    dependentAxis
                    crossAxis={false}
                    offsetX={PADDING.left}
                    tickCount={4}
                    tickFormat={(value: number) => formatCompactNumber(value, language, locale)}
                    style={{ axis: { stroke: "none" }, grid: { stroke: colors.outlineVariant }, tickLabels }}
                />
                {/* offsetY keeps the labels off the zero line, where negative bars would cover them. */}
                <VictoryAxis
                    orientation="bottom"
                    crossAxis={false}
                    offsetY={PADDING.bottom}
                    tickValues={tickIndexes}
                    tickFormat={(index: number) => points[index]?.tickLabel ?? ""}
                    style={{ axis: { stroke: "none" }, tickLabels }}
                />
                {children}
            </VictoryChart>
        </Svg>
    );
};
