import { restorePurchase, selectHasProAccess, selectIsProOwned } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { Caption } from "../../components/AppText";
import { Card, ScreenScrollView } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useProStatusText } from "../../hooks/useProStatusText";
import { useRatesStatusText } from "../../hooks/useRatesStatusText";
import { useSyncStatusText } from "../../hooks/useSyncStatusText";
import { GeneralSettings } from "./GeneralSettings";
import { SettingsRow, SettingsSection } from "./SettingsRow";
import { ThemePicker } from "./ThemePicker";

const ProSettings: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const isProOwned = useAppSelector(selectIsProOwned);
    const statusText = useProStatusText();
    const restorePro = async (): Promise<void> => showToast(t(`pro.outcomes.${await dispatch(restorePurchase())}`));
    return (
        <Card>
            <SettingsRow
                icon="star-outline"
                label={t("pro.title")}
                value={statusText}
                onPress={() => navigation.navigate("Paywall")}
            />
            {!isProOwned && (
                <SettingsRow
                    icon="restore"
                    label={t("pro.restore")}
                    value={t("pro.restoreHint")}
                    onPress={restorePro}
                />
            )}
        </Card>
    );
};

const DataSettings: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasProAccess = useAppSelector(selectHasProAccess);
    const ratesStatusText = useRatesStatusText();
    const syncStatusText = useSyncStatusText();
    return (
        <SettingsSection title={t("settings.data")}>
            <SettingsRow
                icon="tag-multiple-outline"
                label={t("chips.title")}
                value={t("settings.chipsHint")}
                onPress={() => navigation.navigate("ChipManager", { kind: "platform" })}
            />
            <SettingsRow
                icon="swap-horizontal"
                label={t("rates.title")}
                value={ratesStatusText}
                onPress={() => navigation.navigate("Rates")}
            />
            <SettingsRow
                icon="cloud-outline"
                label={t("sync.title")}
                value={syncStatusText}
                onPress={() => navigation.navigate("Sync")}
            />
            <SettingsRow
                icon="export-variant"
                label={t("export.title")}
                value={t("settings.exportHint")}
                isLocked={!hasProAccess}
                onPress={() => navigation.navigate("Export")}
            />
        </SettingsSection>
    );
};

export const SettingsScreen: FC = () => {
    const { t } = useTranslation();
    return (
        <Screen title={t("tabs.Settings")}>
            <ScreenScrollView>
                <ProSettings />
                <GeneralSettings />
                <DataSettings />
                <SettingsSection title={t("settings.theme")}>
                    <ThemePicker />
                </SettingsSection>
                <Caption>{t("settings.privacy")}</Caption>
                <Caption>{t("rates.credit")}</Caption>
            </ScreenScrollView>
        </Screen>
    );
};
