import { LANGUAGES, TRIAL_DAYS } from "@gigtally/core";
import { completeFirstLaunch, selectSettings, settingsChanged } from "@gigtally/redux";
import { LANGUAGE_NAMES } from "@gigtally/translations";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { AppText, Caption, SectionTitle } from "../../components/AppText";
import { ChoiceChipGroup } from "../../components/ChoiceChip";
import { CurrencyField } from "../../components/fields/CurrencyField";
import { IconText } from "../../components/IconText";
import { Column, Panel, ScreenScrollView } from "../../components/layout";
import { LedgerIllustration } from "../../components/LedgerIllustration";
import { Screen } from "../../components/Screen";
import { useAppDispatch, useAppSelector } from "../../hooks/store";

export const FirstLaunchScreen: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    return (
        <Screen title={t("firstLaunch.title")}>
            <ScreenScrollView>
                <Column style={{ alignItems: "center" }}>
                    <LedgerIllustration />
                    <AppText variant="bodyLarge" style={{ textAlign: "center" }}>
                        {t("firstLaunch.tagline")}
                    </AppText>
                </Column>
                <Column $gap={0}>
                    <SectionTitle>{t("settings.language")}</SectionTitle>
                    <ChoiceChipGroup
                        label={t("settings.language")}
                        options={LANGUAGES}
                        value={settings.language}
                        getLabel={(language) => LANGUAGE_NAMES[language]}
                        onChange={(language) => dispatch(settingsChanged({ language }))}
                    />
                </Column>
                <Column $gap={4}>
                    <CurrencyField
                        showsName
                        label={t("settings.refCurrency")}
                        value={settings.refCurrency}
                        onChange={(refCurrency) => dispatch(settingsChanged({ refCurrency }))}
                    />
                    <Caption>{t("firstLaunch.currencyHint")}</Caption>
                </Column>
                <Panel>
                    <IconText icon="shield-lock-outline" text={t("settings.privacy")} />
                    <IconText icon="star-outline" text={t("firstLaunch.trialTerms", { dayCount: TRIAL_DAYS })} />
                </Panel>
            </ScreenScrollView>
            <ActionBar>
                <AppButton
                    mode="contained"
                    label={t("firstLaunch.start")}
                    onPress={() => dispatch(completeFirstLaunch())}
                />
            </ActionBar>
        </Screen>
    );
};
