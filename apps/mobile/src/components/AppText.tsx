import type { FC } from "react";
import { Text, type TextProps } from "react-native-paper";
import { useTheme } from "styled-components/native";

export type TextColor = "onSurface" | "onSurfaceVariant" | "onHero" | "primary" | "warning" | "error";

export const AppText: FC<TextProps<never> & { color?: TextColor }> = ({
    color = "onSurface",
    variant = "bodyMedium",
    style,
    ...props
}) => {
    const { colors } = useTheme();
    return (
        <Text
            variant={variant}
            style={[{ color: colors[color], flexShrink: 1, fontVariant: ["tabular-nums"] }, style]}
            {...props}
        />
    );
};

export const Caption: FC<TextProps<never>> = (props) => (
    <AppText variant="bodySmall" color="onSurfaceVariant" {...props} />
);

export const SectionTitle: FC<TextProps<never> & { color?: TextColor }> = (props) => (
    <AppText role="heading" variant="titleSmall" color="onSurfaceVariant" {...props} />
);
