import type { FC, PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { SCREEN_PADDING } from "../theme/metrics";

const Bar = styled(View)<{ $bottomInset: number }>`
    gap: 8px;
    padding: 12px ${SCREEN_PADDING}px ${({ $bottomInset }) => 12 + $bottomInset}px;
    background-color: ${({ theme }) => theme.colors.bar};
`;

/** Holds a screen's main actions above the home indicator. */
export const ActionBar: FC<PropsWithChildren> = ({ children }) => {
    const { bottom } = useSafeAreaInsets();
    return <Bar $bottomInset={bottom}>{children}</Bar>;
};
