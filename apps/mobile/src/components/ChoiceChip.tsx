import type { FC, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "react-native-paper";
import { styled } from "styled-components/native";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./choices";
import { WrapRow } from "./layout";

const TouchTarget = styled(Pressable)`
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    max-width: 100%;
    opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

const Outline = styled(View)<{ $isFilled: boolean }>`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 4px;
    min-width: ${MIN_TOUCH_SIZE}px;
    padding: 7px 12px;
    border: 1px solid ${({ theme, $isFilled }) => ($isFilled ? theme.colors.primary : theme.colors.outlineVariant)};
    border-radius: 8px;
    background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.secondaryContainer : theme.colors.card)};
`;

interface ChoiceChipProps {
    label: string;
    accessibilityLabel?: string;
    role?: "button" | "radio";
    isSelected?: boolean;
    isDisabled?: boolean;
    leadingIcon?: string;
    trailingIcon?: string;
    onPress(): void;
}

/** Unlike Paper's Chip, it has a 48 dp touch target and wraps a long label. */
export const ChoiceChip: FC<ChoiceChipProps> = ({
    label,
    accessibilityLabel = label,
    role = "button",
    isSelected = false,
    isDisabled = false,
    leadingIcon,
    trailingIcon,
    onPress,
}) => (
    <TouchTarget
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={role === "radio" ? isSelected : undefined}
        disabled={isDisabled}
        onPress={onPress}
    >
        {({ pressed }) => (
            <Outline $isFilled={isSelected} style={{ opacity: pressed ? 0.6 : 1 }}>
                {leadingIcon !== undefined && <Icon source={leadingIcon} size={18} />}
                <AppText variant="labelLarge" color={isSelected ? "onSurface" : "onSurfaceVariant"}>
                    {label}
                </AppText>
                {trailingIcon !== undefined && <Icon source={trailingIcon} size={18} />}
            </Outline>
        )}
    </TouchTarget>
);

interface ChoiceChipGroupProps<Value> extends ChoiceProps<Value> {
    label: string;
    isOptionDisabled?(option: Value): boolean;
}

export const ChoiceChipGroup = <Value,>({
    label,
    options,
    value,
    getLabel,
    onChange,
    isOptionDisabled,
}: ChoiceChipGroupProps<Value>): ReactNode => (
    <WrapRow role="radiogroup" aria-label={label} $rowGap={0}>
        {options.map((option) => (
            <ChoiceChip
                key={String(option)}
                role="radio"
                label={getLabel(option)}
                isSelected={option === value}
                isDisabled={isOptionDisabled?.(option)}
                onPress={() => onChange(option)}
            />
        ))}
    </WrapRow>
);
