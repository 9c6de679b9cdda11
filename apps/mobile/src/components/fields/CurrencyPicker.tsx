import { type CurrencyOption, selectCurrencyOptions } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppSelector } from "../../hooks/store";
import { SCREEN_PADDING } from "../../theme/metrics";
import { AppText, Caption } from "../AppText";
import { EmptyState } from "../EmptyState";
import { IconText } from "../IconText";
import { Fill, Row } from "../layout";
import { ModalScreen } from "../ModalScreen";
import { SearchField } from "./SearchField";

const CurrencyRow: FC<{ option: CurrencyOption; isSelected: boolean; onPress(): void }> = ({
    option,
    isSelected,
    onPress,
}) => {
    const { t } = useTranslation();
    return (
        <TouchableRipple role="radio" aria-checked={isSelected} onPress={onPress}>
            <Row style={{ paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 }}>
                <Fill>
                    <AppText variant="titleMedium" color={isSelected ? "primary" : "onSurface"}>
                        {option.code}
                    </AppText>
                    <Caption>{option.name}</Caption>
                </Fill>
                {option.lacksRate && <IconText icon="alert-outline" color="warning" text={t("rates.noRate")} />}
                {isSelected && <Icon source="check" size={22} />}
            </Row>
        </TouchableRipple>
    );
};

interface CurrencyPickerProps {
    title: string;
    value: string;
    onChange(currency: string): void;
    onClose(): void;
}

export const CurrencyPicker: FC<CurrencyPickerProps> = ({ title, value, onChange, onClose }) => {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const [query, setQuery] = useState("");
    const options = useAppSelector((state) => selectCurrencyOptions(state, query));
    const selectCurrency = (currency: string): void => {
        onChange(currency);
        onClose();
    };
    return (
        <ModalScreen title={title} onClose={onClose}>
            <SearchField label={t("currencyPicker.search")} value={query} onChange={setQuery} />
            <FlatList
                testID="currency-list"
                data={options}
                keyExtractor={({ code }) => code}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{ paddingBottom: bottom }}
                renderItem={({ item }) => (
                    <CurrencyRow
                        option={item}
                        isSelected={item.code === value}
                        onPress={() => selectCurrency(item.code)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="magnify"
                        title={t("currencyPicker.noMatch")}
                        message={t("currencyPicker.noMatchHint")}
                    />
                }
            />
        </ModalScreen>
    );
};
