import type { FC } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { styled, useTheme } from "styled-components/native";

const Container = styled(View)`
    flex-direction: row;
    gap: 10px;
    padding: 12px;
    border-radius: 12px;
`;

export const Notice: FC<{ message: string; isError?: boolean }> = ({ message, isError = false }) => {
    const { colors, tagColors } = useTheme();
    const { background, text } = isError
        ? { background: colors.errorContainer, text: colors.onErrorContainer }
        : tagColors.warning;
    return (
        <Container accessible role="alert" aria-live="polite" style={{ backgroundColor: background }}>
            <Icon source={isError ? "alert-circle-outline" : "information-outline"} size={20} color={text} />
            <Text variant="bodyMedium" style={{ flex: 1, color: text }}>
                {message}
            </Text>
        </Container>
    );
};
