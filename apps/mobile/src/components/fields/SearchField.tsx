import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { Searchbar } from "react-native-paper";
import { SCREEN_PADDING } from "../../theme/metrics";

interface SearchFieldProps {
    label: string;
    value: string;
    autoFocus?: boolean;
    onChange(query: string): void;
}

export const SearchField: FC<SearchFieldProps> = ({ label, value, autoFocus, onChange }) => {
    const { t } = useTranslation();
    return (
        <Searchbar
            placeholder={label}
            searchAccessibilityLabel={label}
            clearAccessibilityLabel={t("common.clear")}
            autoFocus={autoFocus}
            autoCorrect={false}
            value={value}
            onChangeText={onChange}
            style={{ marginHorizontal: SCREEN_PADDING, marginBottom: 8 }}
        />
    );
};
