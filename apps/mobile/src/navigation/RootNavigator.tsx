import { selectIsFirstLaunch } from "@gigtally/redux";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type FC, useMemo } from "react";
import { useTheme } from "styled-components/native";
import { useAppSelector } from "../hooks/store";
import { CaseDetailScreen } from "../screens/CaseDetail/CaseDetailScreen";
import { ChipManagerScreen } from "../screens/ChipManager/ChipManagerScreen";
import { EntryFormScreen } from "../screens/EntryForm/EntryFormScreen";
import { ExportScreen } from "../screens/Export/ExportScreen";
import { FirstLaunchScreen } from "../screens/FirstLaunch/FirstLaunchScreen";
import { PaywallScreen } from "../screens/Paywall/PaywallScreen";
import { RatesScreen } from "../screens/Rates/RatesScreen";
import { SyncScreen } from "../screens/Sync/SyncScreen";
import type { AppTheme } from "../theme/createTheme";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

const createNavigationTheme = ({ dark, colors }: AppTheme): Theme => ({
    ...DefaultTheme,
    dark,
    colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.bar,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
    },
});

export const RootNavigator: FC = () => {
    const theme = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
    const isFirstLaunch = useAppSelector(selectIsFirstLaunch);
    return (
        <NavigationContainer theme={navigationTheme}>
            {/* No screen is presented as a native modal, which would cover dialogs and toasts on iOS. */}
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {isFirstLaunch ? (
                    <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
                ) : (
                    <>
                        <Stack.Screen name="Tabs" component={TabNavigator} />
                        <Stack.Screen
                            name="EntryForm"
                            component={EntryFormScreen}
                            options={{ animation: "slide_from_bottom" }}
                        />
                        <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
                        {/* A full-screen back swipe would compete with the drag handles. */}
                        <Stack.Screen
                            name="ChipManager"
                            component={ChipManagerScreen}
                            options={{ fullScreenGestureEnabled: false }}
                        />
                        <Stack.Screen name="Rates" component={RatesScreen} />
                        <Stack.Screen name="Sync" component={SyncScreen} />
                        <Stack.Screen name="Export" component={ExportScreen} />
                        <Stack.Screen name="Paywall" component={PaywallScreen} />
                    </>
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};
