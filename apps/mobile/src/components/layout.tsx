import type { FC, PropsWithChildren } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { PANEL_PADDING, SCREEN_PADDING } from "../theme/metrics";

export const Fill = styled(View)`
    flex: 1;
`;

export const Column = styled(View)<{ $gap?: number }>`
    gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Row = styled(View)<{ $gap?: number; $align?: "center" | "flex-start" | "baseline" }>`
    flex-direction: row;
    align-items: ${({ $align = "center" }) => $align};
    column-gap: ${({ $gap = 8 }) => $gap}px;
`;

export const WrapRow = styled(Row)<{ $rowGap?: number }>`
    flex-wrap: wrap;
    flex-shrink: 1;
    row-gap: ${({ $rowGap = 4 }) => $rowGap}px;
`;

/** Puts its two children at opposite ends, and on separate lines if they do not fit. */
export const SplitRow = styled(WrapRow)`
    justify-content: space-between;
`;

/** A child of a WrapRow that shares its line with another on wider phones. */
export const GridCell = styled(View)`
    flex-grow: 1;
    flex-basis: 170px;
`;

export const Card = styled(View)`
    overflow: hidden;
    border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
    border-radius: 16px;
    background-color: ${({ theme }) => theme.colors.card};
`;

/** A Card with padding. */
export const Panel = styled(Card)`
    gap: 10px;
    padding: ${PANEL_PADDING}px;
`;

export const HeroPanel = styled(View)`
    gap: 6px;
    padding: 16px;
    border-radius: 20px;
    background-color: ${({ theme }) => theme.colors.hero};
`;

export const SCROLL_CONTENT_STYLE: ViewStyle = { gap: 12, padding: SCREEN_PADDING, paddingTop: 4 };

export const ScreenScrollView: FC<PropsWithChildren> = ({ children }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[SCROLL_CONTENT_STYLE, { paddingBottom: SCREEN_PADDING + bottom }]}
        >
            {children}
        </ScrollView>
    );
};
