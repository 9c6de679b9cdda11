import { selectActiveThemeId, selectLanguage } from "@gigtally/redux";
import type { FC } from "react";
import { AppearanceProvider } from "./components/AppearanceProvider";
import { ToastProvider } from "./components/ToastProvider";
import { useAppSelector } from "./hooks/store";
import { useAppLifecycle } from "./hooks/useAppLifecycle";
import { RootNavigator } from "./navigation/RootNavigator";

/** The app once its store has opened. Dialogs render in this AppearanceProvider's portal, below the store. */
export const OpenedApp: FC = () => {
    const themeId = useAppSelector(selectActiveThemeId);
    const language = useAppSelector(selectLanguage);
    useAppLifecycle();
    return (
        <AppearanceProvider themeId={themeId} language={language}>
            <ToastProvider>
                <RootNavigator />
            </ToastProvider>
        </AppearanceProvider>
    );
};
