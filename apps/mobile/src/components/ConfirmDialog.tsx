import type { FC, PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Modal, Portal } from "react-native-paper";
import { useTheme } from "styled-components/native";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";

interface ConfirmDialogProps {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm(): void;
    onCancel(): void;
}

/** Visible while mounted. */
export const ConfirmDialog: FC<PropsWithChildren<ConfirmDialogProps>> = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onCancel,
    children,
}) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
    return (
        <Portal>
            {/* Paper's Dialog wraps this Modal, but cannot translate the overlay's label. */}
            <Modal
                overlayAccessibilityLabel={t("common.close")}
                visible
                onDismiss={onCancel}
                contentContainerStyle={{
                    marginHorizontal: 24,
                    borderRadius: 28,
                    marginBottom: keyboardHeight,
                    backgroundColor: colors.background,
                    borderWidth: 1,
                    borderColor: colors.outlineVariant,
                }}
            >
                <Dialog.Title style={{ fontSize: 20, lineHeight: 28 }}>{title}</Dialog.Title>
                <Dialog.Content style={{ gap: 12 }}>
                    {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
                    {children}
                </Dialog.Content>
                <Dialog.Actions style={{ flexWrap: "wrap" }}>
                    <AppButton label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
                    <AppButton
                        label={confirmLabel}
                        textColor={isDestructive ? colors.error : undefined}
                        onPress={onConfirm}
                    />
                </Dialog.Actions>
            </Modal>
        </Portal>
    );
};
