import { createContext, type FC, type PropsWithChildren, use, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Snackbar } from "react-native-paper";

const DURATION_MS = 3500;
const UNDO_DURATION_MS = 7000;

/** Clears the tab bar below, and the add button and the drag handles on the right. */
const WRAPPER_STYLE = { bottom: 88, paddingRight: 72 };

type ShowToast = (message: string, onUndo?: () => void) => void;

const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => {
    const showToast = use(ToastContext);
    if (showToast === null) {
        throw new Error("useToast was called outside ToastProvider");
    }
    return showToast;
};

export const ToastProvider: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const [toast, setToast] = useState<{ key: number; message: string; onUndo?: () => void } | null>(null);
    const showToast = useCallback<ShowToast>((message, onUndo) => {
        setToast((previousToast) => ({ key: (previousToast?.key ?? 0) + 1, message, onUndo }));
        // The Snackbar's own live region works only on Android.
        AccessibilityInfo.announceForAccessibility(message);
    }, []);
    return (
        <ToastContext value={showToast}>
            {children}
            {toast !== null && (
                <Snackbar
                    key={toast.key}
                    visible
                    accessibilityLiveRegion="none"
                    wrapperStyle={WRAPPER_STYLE}
                    duration={toast.onUndo ? UNDO_DURATION_MS : DURATION_MS}
                    action={toast.onUndo && { label: t("common.undo"), onPress: toast.onUndo }}
                    onDismiss={() => setToast(null)}
                >
                    {toast.message}
                </Snackbar>
            )}
        </ToastContext>
    );
};
