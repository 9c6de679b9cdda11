import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { styled } from "styled-components/native";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./choices";

const Track = styled(View)`
    flex-direction: row;
    overflow: hidden;
    border: 1px solid ${({ theme }) => theme.colors.outline};
    border-radius: ${MIN_TOUCH_SIZE / 2}px;
`;

const Segment = styled(TouchableRipple)<{ $isSelected: boolean; $isFirst: boolean }>`
    flex: 1;
    justify-content: center;
    min-height: ${MIN_TOUCH_SIZE}px;
    padding: 4px;
    border-left-width: ${({ $isFirst }) => ($isFirst ? 0 : 1)}px;
    border-left-color: ${({ theme }) => theme.colors.outline};
    background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? "secondaryContainer" : "background"]};
`;

/** Unlike Paper's SegmentedButtons, it has 48 dp touch targets and wraps a long label. */
export const SegmentedControl = <Value extends string>({
    label,
    options,
    value,
    getLabel,
    onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode => (
    <Track role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
            <Segment
                key={option}
                role="radio"
                aria-checked={option === value}
                $isSelected={option === value}
                $isFirst={index === 0}
                onPress={() => onChange(option)}
            >
                <AppText
                    variant="labelLarge"
                    maxFontSizeMultiplier={1.3}
                    style={{ textAlign: "center", fontWeight: option === value ? "700" : "500" }}
                >
                    {getLabel(option)}
                </AppText>
            </Segment>
        ))}
    </Track>
);
