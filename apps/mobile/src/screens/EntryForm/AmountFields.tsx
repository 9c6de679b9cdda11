import { convertEntry, type EntryDraft, RATE_MODES, roundAmount, ZERO } from "@gigtally/core";
import {
    selectConversionContext,
    selectDecimalSeparator,
    selectDraftConversion,
    selectRefCurrency,
} from "@gigtally/redux";
import type { FC } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { AppText } from "../../components/AppText";
import { CurrencyField } from "../../components/fields/CurrencyField";
import { FormTextField } from "../../components/form/FormTextField";
import { Column, Row } from "../../components/layout";
import { RateNote } from "../../components/RateNote";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAppSelector } from "../../hooks/store";
import { useFormatters } from "../../hooks/useFormatters";
import { useDraftErrorText } from "./useEntryForm";

const RateFields: FC<{ entryId: string }> = ({ entryId }) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const { field } = useController<EntryDraft, "rateMode">({ name: "rateMode" });
    const [amountText, currency, earnedDate] = useWatch<EntryDraft, ["amountText", "currency", "earnedDate"]>({
        name: ["amountText", "currency", "earnedDate"],
    });
    const draft = { amountText, currency, earnedDate, rateMode: field.value };
    const conversion = useAppSelector((state) => selectDraftConversion(state, entryId, draft), shallowEqual);
    const value = convertEntry(conversion, useAppSelector(selectConversionContext));
    return (
        <Column>
            <SegmentedControl
                label={t("fields.rateMode")}
                options={RATE_MODES}
                value={field.value}
                getLabel={(mode) => t(`rates.modes.${mode}`)}
                onChange={field.onChange}
            />
            <Column testID="rate-preview" $gap={2}>
                {value !== null && <AppText variant="titleMedium">{`= ${formatMoney(value)}`}</AppText>}
                <RateNote entry={conversion} earnedDate={earnedDate} />
            </Column>
        </Column>
    );
};

export const AmountFields: FC<{ entryId: string; autoFocus: boolean }> = ({ entryId, autoFocus }) => {
    const { t } = useTranslation();
    const refCurrency = useAppSelector(selectRefCurrency);
    const decimalSeparator = useAppSelector(selectDecimalSeparator);
    const { field: currencyField } = useController<EntryDraft, "currency">({ name: "currency" });
    const [kind, amountText] = useWatch<EntryDraft, ["kind", "amountText"]>({ name: ["kind", "amountText"] });
    const error = useDraftErrorText("amountText");
    const isBarter = kind === "barter";
    return (
        <>
            <Row $align="flex-start">
                <View style={{ flex: 5 }}>
                    <FormTextField<EntryDraft>
                        name="amountText"
                        label={isBarter ? t("fields.barterValue") : t("fields.amount")}
                        isRequired={!isBarter}
                        // A blank amount is not a mistake yet, so only the hint beside Save names it.
                        error={amountText === "" ? undefined : error}
                        placeholder={
                            isBarter
                                ? t("entry.noValue")
                                : roundAmount(ZERO, currencyField.value).replace(".", decimalSeparator)
                        }
                        inputMode="decimal"
                        autoFocus={autoFocus}
                    />
                </View>
                <View style={{ flex: 3 }}>
                    <CurrencyField
                        isRequired
                        label={t("fields.currency")}
                        value={currencyField.value}
                        onChange={currencyField.onChange}
                    />
                </View>
            </Row>
            {currencyField.value !== refCurrency && <RateFields entryId={entryId} />}
        </>
    );
};
