import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmDialog } from "./ConfirmDialog";

/** While hasChanges is true, asks before the screen is left by a button, a swipe or Android's back button. */
export const DiscardGuard: FC<{ hasChanges: boolean }> = ({ hasChanges }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasChanges, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });
    return (
        blockedAction !== null && (
            <ConfirmDialog
                isDestructive
                title={t("discard.question")}
                message={t("discard.warning")}
                confirmLabel={t("discard.confirm")}
                cancelLabel={t("discard.cancel")}
                onConfirm={() => navigation.dispatch(blockedAction)}
                onCancel={() => setBlockedAction(null)}
            />
        )
    );
};
