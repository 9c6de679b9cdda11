import type { FC } from "react";
import { Icon, type TextProps } from "react-native-paper";
import { useTheme } from "styled-components/native";
import { AppText, type TextColor } from "./AppText";
import { Row } from "./layout";

interface IconTextProps {
    icon: string;
    text: string;
    color?: TextColor;
    variant?: TextProps<never>["variant"];
    /** Replaces text for a screen reader, where the icon carries meaning. */
    accessibilityLabel?: string;
}

export const IconText: FC<IconTextProps> = ({
    icon,
    text,
    color = "onSurfaceVariant",
    variant = "bodySmall",
    accessibilityLabel,
}) => {
    const { colors, fonts } = useTheme();
    const { fontSize } = fonts[variant];
    return (
        <Row $gap={fontSize - 8} style={{ flexShrink: 1 }}>
            <Icon source={icon} size={fontSize + 3} color={colors[color]} />
            <AppText variant={variant} color={color} accessibilityLabel={accessibilityLabel}>
                {text}
            </AppText>
        </Row>
    );
};
