import { LANGUAGES, LEAD_DAYS_OPTIONS } from "@gigtally/core";
import { selectSettings, settingsChanged } from "@gigtally/redux";
import { getCurrencyName, LANGUAGE_NAMES } from "@gigtally/translations";
import { type FC, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ChoiceProps, createChoiceItems } from "../../components/choices";
import { CurrencyPicker } from "../../components/fields/CurrencyPicker";
import { PopupMenu } from "../../components/PopupMenu";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { SettingsRow, SettingsSection } from "./SettingsRow";

const ChoiceRow = <Value,>({
    icon,
    label,
    ...choice
}: ChoiceProps<Value> & { icon: string; label: string }): ReactNode => (
    <PopupMenu
        items={createChoiceItems(choice)}
        renderAnchor={(openMenu) => (
            <SettingsRow icon={icon} label={label} value={choice.getLabel(choice.value)} onPress={openMenu} />
        )}
    />
);

export const GeneralSettings: FC = () => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    const [isPickingCurrency, setIsPickingCurrency] = useState(false);
    return (
        <SettingsSection title={t("settings.general")}>
            <SettingsRow
                icon="cash-multiple"
                label={t("settings.refCurrency")}
                value={`${settings.refCurrency} · ${getCurrencyName(settings.refCurrency, settings.language)}`}
                onPress={() => setIsPickingCurrency(true)}
            />
            <ChoiceRow
                icon="translate"
                label={t("settings.language")}
                options={LANGUAGES}
                value={settings.language}
                getLabel={(language) => LANGUAGE_NAMES[language]}
                onChange={(language) => dispatch(settingsChanged({ language }))}
            />
            <ChoiceRow
                icon="bell-outline"
                label={t("settings.defaultLead")}
                options={LEAD_DAYS_OPTIONS}
                value={settings.defaultLeadDays}
                getLabel={(leadDays) => t(`reminders.leadDays.${leadDays}`)}
                onChange={(defaultLeadDays) => dispatch(settingsChanged({ defaultLeadDays }))}
            />
            {isPickingCurrency && (
                <CurrencyPicker
                    title={t("settings.refCurrency")}
                    value={settings.refCurrency}
                    onChange={(refCurrency) => dispatch(settingsChanged({ refCurrency }))}
                    onClose={() => setIsPickingCurrency(false)}
                />
            )}
        </SettingsSection>
    );
};
