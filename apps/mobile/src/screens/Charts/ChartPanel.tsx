import type { Total } from "@gigtally/core";
import type { FC, PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText, Caption } from "../../components/AppText";
import { Column, Panel, SplitRow } from "../../components/layout";
import { UnconvertedNote } from "../../components/UnconvertedNote";
import { useFormatters } from "../../hooks/useFormatters";

interface ChartPanelProps {
    title: string;
    caption?: string;
    total: Total;
    isEmpty: boolean;
    emptyMessage: string;
    /** The chart's values as text, for a screen reader. */
    summary: string;
}

export const ChartPanel: FC<PropsWithChildren<ChartPanelProps>> = ({
    title,
    caption,
    total,
    isEmpty,
    emptyMessage,
    summary,
    children,
}) => {
    const { formatMoney } = useFormatters();
    return (
        <Panel testID={`chart-${title}`}>
            <Column $gap={2}>
                <SplitRow>
                    <AppText role="heading" variant="titleMedium">
                        {title}
                    </AppText>
                    {!isEmpty && <AppText variant="titleMedium">{formatMoney(total.value)}</AppText>}
                </SplitRow>
                {caption !== undefined && <Caption>{caption}</Caption>}
            </Column>
            {isEmpty ? (
                <AppText color="onSurfaceVariant">{emptyMessage}</AppText>
            ) : (
                <View accessible role="img" aria-label={summary}>
                    {children}
                </View>
            )}
            <UnconvertedNote total={total} />
        </Panel>
    );
};
