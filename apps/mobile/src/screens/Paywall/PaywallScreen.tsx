import type { PurchaseOutcome } from "@gigtally/core";
import { buyPro, restorePurchase, selectIsProOwned } from "@gigtally/redux";
import { type FC, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption } from "../../components/AppText";
import { IconText } from "../../components/IconText";
import { HeroPanel, Panel, ScreenScrollView } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { BackButton, Screen } from "../../components/Screen";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useProStatusText } from "../../hooks/useProStatusText";
import { useServices } from "../../hooks/useServices";

const FEATURES = [
    { name: "forecast", icon: "chart-line" },
    { name: "breakdowns", icon: "chart-donut" },
    { name: "export", icon: "export-variant" },
    { name: "themes", icon: "palette-outline" },
] as const;

const PurchaseActions: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { billing } = useServices();
    const [price, setPrice] = useState<string | null>(null);
    const [outcome, setOutcome] = useState<PurchaseOutcome | "waiting" | null>("waiting");
    const isWaiting = outcome === "waiting";

    const loadPrice = useCallback(
        (): Promise<void> =>
            billing.getPrice().then((storePrice) => {
                setPrice(storePrice);
                setOutcome(storePrice === null ? "unavailable" : null);
            }),
        [billing]
    );
    useEffect(() => void loadPrice(), [loadPrice]);

    const retryPrice = (): Promise<void> => {
        setOutcome("waiting");
        return loadPrice();
    };
    const sendRequest = async (createRequest: typeof buyPro): Promise<void> => {
        setOutcome("waiting");
        const storeOutcome = await dispatch(createRequest());
        setOutcome(storeOutcome);
        if (storeOutcome === "owned") {
            showToast(t("pro.outcomes.owned"));
        }
    };
    const mainAction =
        price === null && !isWaiting
            ? { label: t("common.retry"), onPress: retryPrice }
            : {
                  label: price === null ? t("pro.loadingPrice") : t("pro.buy", { price }),
                  onPress: () => sendRequest(buyPro),
              };

    return (
        <ActionBar>
            {outcome !== null && !isWaiting && <Notice message={t(`pro.outcomes.${outcome}`)} />}
            <AppButton mode="contained" loading={isWaiting} disabled={isWaiting} {...mainAction} />
            <AppButton label={t("pro.restore")} disabled={isWaiting} onPress={() => sendRequest(restorePurchase)} />
        </ActionBar>
    );
};

export const PaywallScreen: FC = () => {
    const { t } = useTranslation();
    const isProOwned = useAppSelector(selectIsProOwned);
    const statusText = useProStatusText();
    return (
        <Screen title={t("pro.title")} leadingAction={<BackButton />}>
            <ScreenScrollView>
                <HeroPanel>
                    <AppText variant="titleLarge" color="onHero">
                        {t("pro.headline")}
                    </AppText>
                    <AppText color="onHero">{statusText}</AppText>
                </HeroPanel>
                <Panel style={{ gap: 16 }}>
                    {FEATURES.map(({ name, icon }) => (
                        <IconText
                            key={name}
                            icon={icon}
                            variant="bodyLarge"
                            color="onSurface"
                            text={t(`pro.features.${name}`)}
                        />
                    ))}
                </Panel>
                <AppText color="onSurfaceVariant">{t("pro.freeNote")}</AppText>
                <Caption>{t("rates.credit")}</Caption>
            </ScreenScrollView>
            {!isProOwned && <PurchaseActions />}
        </Screen>
    );
};
