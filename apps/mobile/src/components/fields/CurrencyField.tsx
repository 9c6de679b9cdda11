import { selectLanguage } from "@gigtally/redux";
import { getCurrencyName } from "@gigtally/translations";
import { type FC, useState } from "react";
import { useAppSelector } from "../../hooks/store";
import { CurrencyPicker } from "./CurrencyPicker";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

interface CurrencyFieldProps extends FieldProps {
    value: string;
    showsName?: boolean;
    onChange(currency: string): void;
}

export const CurrencyField: FC<CurrencyFieldProps> = ({ value, showsName = false, onChange, ...fieldProps }) => {
    const language = useAppSelector(selectLanguage);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const valueText = showsName ? `${value} · ${getCurrencyName(value, language)}` : value;
    return (
        <>
            <PickerField {...fieldProps} icon="menu-down" valueText={valueText} onPress={() => setIsPickerOpen(true)} />
            {isPickerOpen && (
                <CurrencyPicker
                    title={fieldProps.label}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
};
