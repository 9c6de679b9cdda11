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
            style={[{ color: colors[color], flexShrink: 1, maxWidth: "100%", fontVariant: ["tabular-nums"] }, style]}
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

/** The count of characters that fit a 320 dp screen at the full size of LargeAmount. */
const FULL_SIZE_LENGTH = 14;

/** A screen's headline amount. A long one shrinks, because a number that wraps is easy to misread. */
export const LargeAmount: FC<{ children: string; color?: TextColor; testID?: string }> = (props) => (
    <AppText
        variant="headlineLarge"
        maxFontSizeMultiplier={1}
        style={{ fontWeight: "500", fontSize: 32 * Math.min(1, FULL_SIZE_LENGTH / props.children.length) }}
        {...props}
    />
);
