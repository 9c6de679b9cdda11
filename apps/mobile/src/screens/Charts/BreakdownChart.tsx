import type { ChipKind } from "@gigtally/core";
import { type ReportOptions, selectBreakdown } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import Svg from "react-native-svg";
import { useTheme } from "styled-components/native";
import { VictoryPie } from "victory-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/layout";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { ChartPanel } from "./ChartPanel";

const DONUT_SIZE = 128;

export const BreakdownChart: FC<{ chipKind: ChipKind; options: ReportOptions }> = ({ chipKind, options }) => {
    const { t } = useTranslation();
    const { colors, seriesColors } = useTheme();
    const { formatMoney, formatNumber } = useFormatters();
    const { slices, total } = useAppSelector((state) => selectBreakdown(state, options, chipKind));
    const legend = slices.map(({ label, value, share }, index) => ({
        name: label ?? t("charts.unassigned"),
        amount: formatMoney(value),
        percentage: formatNumber(share, { style: "percent" }),
        color: label === null ? colors.outline : seriesColors[index % seriesColors.length],
        share,
    }));
    return (
        <ChartPanel
            title={t(`charts.breakdowns.${chipKind}`)}
            total={total}
            isEmpty={slices.length === 0}
            emptyMessage={t("charts.breakdownEmpty")}
            summary={legend.map(({ name, amount, percentage }) => `${name}: ${amount}, ${percentage}`).join("; ")}
        >
            <Column>
                <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={{ alignSelf: "center" }}>
                    <VictoryPie
                        standalone={false}
                        data={legend}
                        y="share"
                        width={DONUT_SIZE}
                        height={DONUT_SIZE}
                        padding={2}
                        innerRadius={38}
                        labels={() => null}
                        style={{ data: { fill: ({ datum }) => datum.color, stroke: colors.card, strokeWidth: 2 } }}
                    />
                </Svg>
                {legend.map(({ name, amount, percentage, color }, index) => (
                    <Row key={index}>
                        <Icon source="circle" size={12} color={color} />
                        <AppText style={{ flex: 1 }}>{name}</AppText>
                        <AppText>{amount}</AppText>
                        <AppText color="onSurfaceVariant" style={{ minWidth: 40, textAlign: "right" }}>
                            {percentage}
                        </AppText>
                    </Row>
                ))}
            </Column>
        </ChartPanel>
    );
};
