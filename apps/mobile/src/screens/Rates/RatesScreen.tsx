import {
    refreshRatesManually,
    selectHasRefreshFailed,
    selectIsRefreshingRates,
    selectLatestSnapshot,
    selectRateList,
    selectRefCurrency,
} from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { Fill, HeroPanel, Panel, Row, ScreenScrollView } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { BackButton, Screen } from "../../components/Screen";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";

const RateList: FC = () => {
    const { t } = useTranslation();
    const { formatQuote } = useFormatters();
    const rates = useAppSelector(selectRateList);
    const refCurrency = useAppSelector(selectRefCurrency);
    if (rates.length === 0) {
        return <Notice message={t("rates.noReferenceRate", { currency: refCurrency })} />;
    }
    return (
        <Panel>
            {rates.map(({ code, name, quote }) => (
                <Row key={code} accessible>
                    <Fill>
                        <AppText variant="titleSmall">{code}</AppText>
                        <Caption>{name}</Caption>
                    </Fill>
                    <AppText>{formatQuote(quote)}</AppText>
                </Row>
            ))}
        </Panel>
    );
};

export const RatesScreen: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatDate, formatTimestamp } = useFormatters();
    const snapshot = useAppSelector(selectLatestSnapshot);
    const isRefreshing = useAppSelector(selectIsRefreshingRates);
    const hasRefreshFailed = useAppSelector(selectHasRefreshFailed);
    return (
        <Screen title={t("rates.title")} leadingAction={<BackButton />}>
            <ScreenScrollView>
                {snapshot === null ? (
                    <EmptyState icon="cloud-off-outline" title={t("rates.none")} message={t("rates.noSnapshot")} />
                ) : (
                    <HeroPanel>
                        <AppText variant="titleMedium" color="onHero">
                            {t("rates.dated", { date: formatDate(snapshot.date) })}
                        </AppText>
                        <AppText variant="bodySmall" color="onHero">
                            {t("rates.lastUpdate", { time: formatTimestamp(snapshot.fetchedAt) })}
                        </AppText>
                    </HeroPanel>
                )}
                <Caption>{t("rates.credit")}</Caption>
                {snapshot !== null && <RateList />}
            </ScreenScrollView>
            <ActionBar>
                {hasRefreshFailed && !isRefreshing && <Notice isError message={t("rates.refreshFailedHint")} />}
                <AppButton
                    mode="contained"
                    icon="refresh"
                    label={t("rates.refresh")}
                    loading={isRefreshing}
                    disabled={isRefreshing}
                    onPress={() => dispatch(refreshRatesManually())}
                />
            </ActionBar>
        </Screen>
    );
};
