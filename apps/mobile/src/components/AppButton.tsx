import type { FC } from "react";
import { Button, type ButtonProps, IconButton } from "react-native-paper";
import { MIN_TOUCH_SIZE } from "../theme/metrics";

export const AppButton: FC<Omit<ButtonProps, "children"> & { label: string }> = ({ label, style, ...props }) => (
    <Button
        accessibilityLabel={label}
        style={[{ borderRadius: MIN_TOUCH_SIZE / 2 }, style]}
        contentStyle={{ minHeight: MIN_TOUCH_SIZE }}
        {...props}
    >
        {label}
    </Button>
);

export const AppIconButton: FC<{ icon: string; label: string; loading?: boolean; onPress(): void }> = ({
    label,
    ...props
}) => (
    <IconButton
        accessibilityLabel={label}
        style={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 }}
        {...props}
    />
);
