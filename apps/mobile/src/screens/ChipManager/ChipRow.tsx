import type { Chip } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { ScaleDecorator } from "react-native-draggable-flatlist";
import { Icon } from "react-native-paper";
import { styled, useTheme } from "styled-components/native";
import { AppIconButton } from "../../components/AppButton";
import { Row } from "../../components/layout";
import { PopupMenu, type PopupMenuItem } from "../../components/PopupMenu";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { ChipSummary } from "./ChipSummary";

const ROW_MARGIN = 8;

/** edgeDistance keeps the handles outside the screen edge, where Android's back gesture starts. */
export const HANDLE_COLUMN = { width: MIN_TOUCH_SIZE, edgeDistance: 32 };

const Container = styled(Row)`
    margin: 0 ${ROW_MARGIN}px;
    padding: 0 ${HANDLE_COLUMN.edgeDistance - ROW_MARGIN}px 0 16px;
    border-radius: 12px;
`;

const Handle = styled(Pressable)`
    align-self: stretch;
    align-items: center;
    justify-content: center;
    width: ${HANDLE_COLUMN.width}px;
`;

interface ChipRowProps {
    chip: Chip;
    /** Offered in the row's menu and as screen-reader actions. */
    actions: PopupMenuItem[];
    isLifted: boolean;
    onDragStart(): void;
}

export const ChipRow: FC<ChipRowProps> = ({ chip, actions, isLifted, onDragStart }) => {
    const { t } = useTranslation();
    const { colors, liftShadow } = useTheme();
    return (
        <ScaleDecorator activeScale={1.02}>
            <Container
                testID="chip-row"
                $gap={0}
                style={isLifted && { backgroundColor: colors.card, boxShadow: liftShadow }}
            >
                <ChipSummary
                    chip={chip}
                    accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                    }
                />
                <PopupMenu
                    items={actions}
                    renderAnchor={(openMenu) => (
                        <AppIconButton
                            icon="dots-vertical"
                            label={t("chips.options", { label: chip.label })}
                            onPress={openMenu}
                        />
                    )}
                />
                <Handle testID="drag-handle" aria-hidden onPressIn={onDragStart}>
                    <Icon source="drag-horizontal-variant" size={24} color={colors.onSurfaceVariant} />
                </Handle>
            </Container>
        </ScaleDecorator>
    );
};
