import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type FC, useEffect } from "react";
import { useServices } from "../hooks/useServices";
import { AwaitingScreen } from "../screens/Awaiting/AwaitingScreen";
import { ChartsScreen } from "../screens/Charts/ChartsScreen";
import { LedgerScreen } from "../screens/Ledger/LedgerScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import { TabBar } from "./TabBar";
import type { RootScreenProps, TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

export const TabNavigator: FC<RootScreenProps<"Tabs">> = ({ navigation }) => {
    const { notifications } = useServices();
    useEffect(
        () => notifications.addTapListener((entryId) => navigation.push("CaseDetail", { entryId })),
        [navigation, notifications]
    );
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="Ledger" component={LedgerScreen} />
            <Tab.Screen name="Awaiting" component={AwaitingScreen} />
            <Tab.Screen name="Charts" component={ChartsScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
};
