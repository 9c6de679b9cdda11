import type { FC } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { styled, useTheme } from "styled-components/native";
import type { TagTone } from "../../theme/createTheme";

const Background = styled(View)`
    flex-direction: row;
    align-items: center;
    gap: 3px;
    max-width: 100%;
    padding: 3px 8px;
    border-radius: 6px;
`;

export const Tag: FC<{ label: string; tone?: TagTone; icon?: string }> = ({ label, tone = "neutral", icon }) => {
    const { background, text } = useTheme().tagColors[tone];
    return (
        <Background style={{ backgroundColor: background }}>
            {icon !== undefined && <Icon source={icon} size={14} color={text} />}
            <Text variant="labelMedium" numberOfLines={1} style={{ color: text, flexShrink: 1, letterSpacing: 0.1 }}>
                {label}
            </Text>
        </Background>
    );
};
