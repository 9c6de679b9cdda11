import { selectLateCount } from "@gigtally/redux";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { BottomNavigation } from "react-native-paper";
import { useAppSelector } from "../hooks/store";
import type { TabParamList } from "./types";

const TAB_ICONS: Record<keyof TabParamList, string> = {
    Ledger: "notebook-outline",
    Awaiting: "clock-outline",
    Charts: "chart-bar",
    Settings: "cog-outline",
};

export const TabBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
    const { t } = useTranslation();
    const lateCount = useAppSelector(selectLateCount);
    const routes = state.routes.map((route) => {
        const name = route.name as keyof TabParamList;
        const title = t(`tabs.${name}`);
        const hasBadge = name === "Awaiting" && lateCount > 0;
        return {
            key: name,
            title,
            focusedIcon: TAB_ICONS[name],
            badge: hasBadge ? lateCount : undefined,
            accessibilityLabel: hasBadge ? `${title}, ${t("awaiting.lateCount", { count: lateCount })}` : title,
            testID: `tab-${name}`,
        };
    });
    return (
        <BottomNavigation.Bar
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={insets}
            keyboardHidesNavigationBar={false}
            onTabPress={({ route }) => navigation.navigate(route.key)}
        />
    );
};
