import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createDefaultSettings, type Services } from "@gigtally/core";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type FC, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { AppearanceProvider } from "./components/AppearanceProvider";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { useOpenedStore } from "./hooks/useOpenedStore";
import { ServicesContext } from "./hooks/useServices";
import { OpenedApp } from "./OpenedApp";
import { RecoveryScreen } from "./screens/Recovery/RecoveryScreen";

void SplashScreen.preventAutoHideAsync();

export const App: FC<{ services: Services }> = ({ services }) => {
    const { result, isOpening, hasFailed, reopenStore } = useOpenedStore(services);
    const defaultSettings = createDefaultSettings(services.device.getLocale());
    const recovery = result !== null && "recovery" in result ? result.recovery : null;
    // Loads the icon font while the store opens, so that the first screen has its icons.
    useFonts(MaterialCommunityIcons.font);

    useEffect(() => {
        if (!isOpening) {
            SplashScreen.hide();
        }
    }, [isOpening]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesContext value={services}>
                        <AppearanceProvider
                            themeId={defaultSettings.theme}
                            language={recovery?.language ?? defaultSettings.language}
                        >
                            <ErrorBoundary>
                                {result !== null && "store" in result && (
                                    <StoreProvider store={result.store}>
                                        <OpenedApp />
                                    </StoreProvider>
                                )}
                                {(recovery !== null || hasFailed) && (
                                    <RecoveryScreen
                                        recovery={recovery}
                                        isBusy={isOpening}
                                        hasFailed={hasFailed}
                                        onReopen={reopenStore}
                                    />
                                )}
                            </ErrorBoundary>
                        </AppearanceProvider>
                    </ServicesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};
