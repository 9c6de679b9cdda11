import type { FC } from "react";
import { Switch } from "react-native-paper";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText, Caption } from "./AppText";
import { Fill, Row } from "./layout";

interface SwitchRowProps {
    label: string;
    description?: string;
    value: boolean;
    isDisabled?: boolean;
    onChange(value: boolean): void;
}

export const SwitchRow: FC<SwitchRowProps> = ({ label, description, value, isDisabled = false, onChange }) => (
    <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Fill>
            <AppText variant="bodyLarge">{label}</AppText>
            {description !== undefined && <Caption>{description}</Caption>}
        </Fill>
        <Switch
            accessible
            accessibilityLabel={label}
            accessibilityState={{ disabled: isDisabled }}
            hitSlop={12}
            value={value}
            disabled={isDisabled}
            onValueChange={onChange}
        />
    </Row>
);
