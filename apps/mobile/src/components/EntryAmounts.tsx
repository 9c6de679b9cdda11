import { applyEntrySign, convertEntry, type Entry, getRateState, getSignedAmount } from "@gigtally/core";
import { selectConversionContext, selectRefCurrency } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../hooks/store";
import { useFormatters } from "../hooks/useFormatters";
import { AppText, Caption } from "./AppText";
import { IconText } from "./IconText";
import { Row } from "./layout";
import { RATE_STATE_ICONS } from "./RateNote";

/** The amount in the entry's own currency. */
export const EntryAmount: FC<{ entry: Entry; variant?: "titleMedium" | "headlineLarge" }> = ({
    entry,
    variant = "titleMedium",
}) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const amount = getSignedAmount(entry);
    return (
        <AppText
            variant={variant}
            color={amount === null ? "onSurfaceVariant" : "onSurface"}
            style={{ fontWeight: amount === null ? "400" : "500" }}
        >
            {amount === null ? t("entry.noValue") : formatMoney(amount, entry.currency)}
        </AppText>
    );
};

/** The first line of a card: the name and the amount. */
export const EntryHeadline: FC<{ entry: Entry }> = ({ entry }) => (
    <Row $align="flex-start" $gap={12}>
        <AppText testID="entry-name" variant="titleMedium" numberOfLines={2} style={{ flex: 1, minWidth: "30%" }}>
            {entry.name}
        </AppText>
        <EntryAmount entry={entry} />
    </Row>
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
