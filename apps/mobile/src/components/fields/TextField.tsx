import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useTheme } from "styled-components/native";
import { FieldFrame, type FieldProps } from "./FieldFrame";

/** maxLength is excluded because it breaks Japanese and Chinese input. */
export type TextFieldProps = FieldProps & Omit<TextInputProps, keyof FieldProps | "maxLength">;

export const TextField: FC<TextFieldProps> = ({ label, isRequired, error, ...inputProps }) => {
    const { t } = useTranslation();
    const { dark } = useTheme();
    return (
        <FieldFrame label={label} isRequired={isRequired} error={error}>
            <TextInput
                mode="outlined"
                accessibilityLabel={label}
                accessibilityHint={isRequired ? t("common.required") : undefined}
                error={error !== undefined}
                keyboardAppearance={dark ? "dark" : "light"}
                outlineStyle={{ borderRadius: 8 }}
                contentStyle={{ paddingHorizontal: 14 }}
                {...inputProps}
            />
        </FieldFrame>
    );
};
