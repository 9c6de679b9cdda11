import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";
import { styled } from "styled-components/native";
import { AppIconButton } from "../AppButton";
import { AppText } from "../AppText";
import { Row } from "../layout";
import { FieldFrame, type FieldProps } from "./FieldFrame";

const Outline = styled(View)<{ $hasError: boolean }>`
    flex-direction: row;
    align-items: center;
    overflow: hidden;
    border: 1px solid ${({ theme, $hasError }) => ($hasError ? theme.colors.error : theme.colors.outline)};
    border-radius: 8px;
`;

const ValueButton = styled(TouchableRipple)`
    flex: 1;
    justify-content: center;
    min-height: 54px;
    padding: 8px 0 8px 13px;
`;

interface PickerFieldProps extends FieldProps {
    /** Null shows "None". */
    valueText: string | null;
    icon: string;
    onPress(): void;
    /** Replaces icon with a clear button. */
    onClear?(): void;
}

/** A field whose value is chosen in a picker. */
export const PickerField: FC<PickerFieldProps> = ({ valueText, icon, onPress, onClear, ...fieldProps }) => {
    const { t } = useTranslation();
    const { label, error } = fieldProps;
    const text = valueText ?? t("common.none");
    const openPicker = (): void => {
        Keyboard.dismiss();
        onPress();
    };
    return (
        <FieldFrame {...fieldProps}>
            <Outline $hasError={error !== undefined}>
                <ValueButton role="button" aria-label={`${label}: ${text}`} onPress={openPicker}>
                    <Row $gap={0} style={{ paddingRight: onClear ? 0 : 12 }}>
                        <AppText
                            variant="bodyLarge"
                            color={valueText === null ? "onSurfaceVariant" : "onSurface"}
                            style={{ flex: 1 }}
                        >
                            {text}
                        </AppText>
                        {onClear === undefined && <Icon source={icon} size={22} />}
                    </Row>
                </ValueButton>
                {onClear !== undefined && (
                    <AppIconButton icon="close" label={t("common.clearField", { label })} onPress={onClear} />
                )}
            </Outline>
        </FieldFrame>
    );
};
