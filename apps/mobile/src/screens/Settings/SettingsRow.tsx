import type { FC, PropsWithChildren } from "react";
import { Icon, TouchableRipple } from "react-native-paper";
import { useTheme } from "styled-components/native";
import { AppText, SectionTitle } from "../../components/AppText";
import { Card, Column, Fill, Row } from "../../components/layout";
import { PANEL_PADDING } from "../../theme/metrics";

export const SettingsSection: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
    <Column>
        <SectionTitle>{title}</SectionTitle>
        <Card>{children}</Card>
    </Column>
);

interface SettingsRowProps {
    icon: string;
    label: string;
    value: string;
    isLocked?: boolean;
    onPress(): void;
}

export const SettingsRow: FC<SettingsRowProps> = ({ icon, label, value, isLocked = false, onPress }) => {
    const { colors } = useTheme();
    return (
        <TouchableRipple role="button" aria-label={`${label}: ${value}`} onPress={onPress}>
            <Row $gap={PANEL_PADDING} style={{ paddingHorizontal: PANEL_PADDING, paddingVertical: 10 }}>
                <Icon source={icon} size={24} color={colors.primary} />
                <Fill>
                    <AppText variant="bodyLarge">{label}</AppText>
                    <AppText color="onSurfaceVariant">{value}</AppText>
                </Fill>
                <Icon source={isLocked ? "lock-outline" : "chevron-right"} size={22} color={colors.outline} />
            </Row>
        </TouchableRipple>
    );
};
