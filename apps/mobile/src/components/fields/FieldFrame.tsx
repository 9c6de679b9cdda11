import type { FC, PropsWithChildren } from "react";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { AppText } from "../AppText";

const LabelBackground = styled(View)`
    position: absolute;
    top: 0;
    left: 10px;
    max-width: 90%;
    padding: 0 4px;
    background-color: ${({ theme }) => theme.colors.background};
    pointer-events: none;
`;

export interface FieldProps {
    label: string;
    isRequired?: boolean;
    error?: string;
}

/** Draws label on the field's top border, where it leaves the placeholder visible, and error below the field. */
export const FieldFrame: FC<PropsWithChildren<FieldProps>> = ({ label, isRequired = false, error, children }) => (
    <View style={{ paddingTop: 8, gap: 4 }}>
        {children}
        <LabelBackground aria-hidden>
            <AppText
                variant="bodySmall"
                color={error ? "error" : "onSurfaceVariant"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
            >
                {isRequired ? `${label} *` : label}
            </AppText>
        </LabelBackground>
        {error !== undefined && (
            <AppText
                variant="bodySmall"
                color="error"
                accessibilityLiveRegion="polite"
                style={{ paddingHorizontal: 14 }}
            >
                {error}
            </AppText>
        )}
    </View>
);
