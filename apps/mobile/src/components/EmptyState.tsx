import type { FC, PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "react-native-paper";
import { styled, useTheme } from "styled-components/native";
import { AppText } from "./AppText";

const Container = styled(View)`
    align-items: center;
    gap: 12px;
    padding: 32px 16px 16px;
`;

interface EmptyStateProps {
    /** An icon name or an illustration. */
    icon: ReactNode;
    title: string;
    message: string;
}

export const EmptyState: FC<PropsWithChildren<EmptyStateProps>> = ({ icon, title, message, children }) => {
    const { colors } = useTheme();
    return (
        <Container>
            {typeof icon === "string" ? (
                <Avatar.Icon
                    icon={icon}
                    size={72}
                    color={colors.primary}
                    style={{ backgroundColor: colors.secondaryContainer }}
                />
            ) : (
                icon
            )}
            <AppText role="heading" variant="titleLarge" style={{ textAlign: "center" }}>
                {title}
            </AppText>
            <AppText color="onSurfaceVariant" style={{ textAlign: "center" }}>
                {message}
            </AppText>
            {children}
        </Container>
    );
};
