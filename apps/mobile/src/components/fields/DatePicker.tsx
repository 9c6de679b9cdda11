import { type IsoDate, type Language, LANGUAGES } from "@gigtally/core";
import { selectLanguage } from "@gigtally/redux";
import { type FC, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
    DatePickerModal,
    en,
    ja,
    registerTranslation,
    type TranslationsType,
    zh,
    zhTW,
} from "react-native-paper-dates";
import { useAppSelector } from "../../hooks/store";

const PICKER_TRANSLATIONS: Record<Language, TranslationsType> = { en, ja, "zh-Hans": zh, "zh-Hant": zhTW };
LANGUAGES.forEach((language) => registerTranslation(language, PICKER_TRANSLATIONS[language]));

/** The picker works in the engine's local time. Both conversions use only calendar fields, so no offset applies. */
const createLocalDate = (date: IsoDate): Date => {
    const utcDate = new Date(date);
    return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
};

const readLocalDate = (date: Date): IsoDate =>
    new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

interface DatePickerProps {
    label: string;
    value: IsoDate | null;
    maxDate?: IsoDate;
    onChange(date: IsoDate): void;
    onClose(): void;
}

export const DatePicker: FC<DatePickerProps> = ({ label, value, maxDate, onChange, onClose }) => {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    // A new Date object would reset the selection in the open picker.
    const selectedDate = useMemo(() => (value === null ? undefined : createLocalDate(value)), [value]);
    const confirmDate = ({ date }: { date: Date | undefined }): void => {
        if (date !== undefined) {
            onChange(readLocalDate(date));
        }
        onClose();
    };
    return (
        <DatePickerModal
            visible
            mode="single"
            locale={language}
            label={label}
            saveLabel={t("common.done")}
            // Its text input silently keeps the previous date when the typed one is invalid.
            allowEditing={false}
            startYear={1990}
            endYear={2100}
            date={selectedDate}
            validRange={maxDate === undefined ? undefined : { endDate: createLocalDate(maxDate) }}
            onConfirm={confirmDate}
            onDismiss={onClose}
        />
    );
};
