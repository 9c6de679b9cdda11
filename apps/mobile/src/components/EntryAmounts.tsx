import { applyEntrySign, convertEntry, type Entry, getRateState, getSignedAmount } from "@gigtally/core";
import { selectConversionContext, selectRefCurrency } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../hooks/store";
import { useFormatters } from "../hooks/useFormatters";
import { AppText, Caption, LargeAmount } from "./AppText";
import { IconText } from "./IconText";
import { WrapRow } from "./layout";
import { RATE_STATE_ICONS } from "./RateNote";

/** The amount in the entry's own currency. */
export const EntryAmount: FC<{ entry: Entry; isLarge?: boolean }> = ({ entry, isLarge = false }) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const amount = getSignedAmount(entry);
    if (amount === null) {
        return <Caption variant="bodyLarge">{t("entry.noValue")}</Caption>;
    }
    const text = formatMoney(amount, entry.currency);
    return isLarge ? <LargeAmount>{text}</LargeAmount> : <AppText variant="titleMedium">{text}</AppText>;
};

/** The first line of a card: the name and the amount. A long amount moves to a line of its own. */
export const EntryHeadline: FC<{ entry: Entry }> = ({ entry }) => (
    <WrapRow $align="flex-start" $gap={12} $rowGap={0}>
        <AppText testID="entry-name" variant="titleMedium" numberOfLines={2} style={{ flexGrow: 1, flexBasis: "45%" }}>
            {entry.name}
        </AppText>
        <EntryAmount entry={entry} />
    </WrapRow>
);

/** The amount in the reference currency, if the entry has an amount in another currency. */
export const ConvertedAmount: FC<{ entry: Entry; variant?: "bodySmall" | "bodyLarge" }> = ({
    entry,
    variant = "bodySmall",
}) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const refCurrency = useAppSelector(selectRefCurrency);
    const value = useAppSelector((state) => convertEntry(entry, selectConversionContext(state)));
    if (entry.amountMinor === null || entry.currency === refCurrency) {
        return null;
    }
    if (value === null) {
        return <IconText icon="alert-outline" color="warning" variant={variant} text={t("rates.noRate")} />;
    }
    const amount = formatMoney(applyEntrySign(entry, value));
    const rateState = getRateState(entry);
    if (rateState === "live") {
        return <Caption variant={variant}>{amount}</Caption>;
    }
    const labelledAmount = `${amount} · ${t(`rates.states.${rateState}`)}`;
    return (
        <IconText
            icon={RATE_STATE_ICONS[rateState]}
            variant={variant}
            text={rateState === "fixed" ? amount : labelledAmount}
            accessibilityLabel={labelledAmount}
        />
    );
};
