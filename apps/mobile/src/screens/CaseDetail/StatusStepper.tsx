import { canMoveStatus, ENTRY_STATUSES, type EntryStatus } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";
import { styled, useTheme } from "styled-components/native";
import { AppText } from "../../components/AppText";
import { Card, Column, Row } from "../../components/layout";
import { useStatusChange } from "../../hooks/useStatusChange";

const Connector = styled(View)<{ $isVisible: boolean }>`
    flex: 1;
    height: 2px;
    opacity: ${({ $isVisible }) => ($isVisible ? 1 : 0)};
    background-color: ${({ theme }) => theme.colors.outlineVariant};
`;

const getStepIcon = (step: EntryStatus, status: EntryStatus, isReached: boolean): string => {
    if (step === status && status !== "paid") {
        return "record-circle-outline";
    }
    return isReached ? "check-circle" : "circle-outline";
};

export const StatusStepper: FC<{ entryId: string; status: EntryStatus; onMarkPaid(): void }> = ({
    entryId,
    status,
    onMarkPaid,
}) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const changeStatus = useStatusChange();
    return (
        <Card role="radiogroup" aria-label={t("fields.status")} style={{ flexDirection: "row" }}>
            {ENTRY_STATUSES.map((step, index) => {
                const isReached = index <= ENTRY_STATUSES.indexOf(status);
                return (
                    <TouchableRipple
                        key={step}
                        role="radio"
                        aria-label={t(`statuses.${step}`)}
                        aria-checked={step === status}
                        disabled={step === status || !canMoveStatus(status, step)}
                        onPress={() => (step === "paid" ? onMarkPaid() : changeStatus(entryId, { status: step }))}
                        style={{ flex: 1, paddingVertical: 14 }}
                    >
                        <Column $gap={4}>
                            <Row $gap={2}>
                                <Connector $isVisible={index > 0} />
                                <Icon
                                    source={getStepIcon(step, status, isReached)}
                                    size={28}
                                    color={isReached ? colors.primary : colors.outline}
                                />
                                <Connector $isVisible={step !== "paid"} />
                            </Row>
                            <AppText
                                variant="bodySmall"
                                style={{
                                    textAlign: "center",
                                    letterSpacing: 0,
                                    fontWeight: step === status ? "700" : "400",
                                }}
                            >
                                {t(`shortStatuses.${step}`)}
                            </AppText>
                        </Column>
                    </TouchableRipple>
                );
            })}
        </Card>
    );
};
