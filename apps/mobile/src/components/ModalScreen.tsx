import type { FC, PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { AppIconButton } from "./AppButton";
import { Screen } from "./Screen";

/** A native full-screen modal. It covers dialogs and toasts, so its children must open neither. */
export const ModalScreen: FC<PropsWithChildren<{ title: string; actions?: ReactNode; onClose(): void }>> = ({
    onClose,
    ...screenProps
}) => {
    const { t } = useTranslation();
    return (
        <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <Screen
                leadingAction={<AppIconButton icon="close" label={t("common.close")} onPress={onClose} />}
                {...screenProps}
            />
        </Modal>
    );
};
