import type { FC, PropsWithChildren } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { EmptyState } from "./EmptyState";
import { Column, ScreenScrollView } from "./layout";

const Background = styled(SafeAreaView)`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`;

/** A whole screen that needs neither the store nor the navigator. */
export const FullScreenMessage: FC<PropsWithChildren<{ icon: string; title: string; message: string }>> = ({
    children,
    ...content
}) => (
    <Background>
        <ScreenScrollView>
            <EmptyState {...content} />
            <Column $gap={12}>{children}</Column>
        </ScreenScrollView>
    </Background>
);
