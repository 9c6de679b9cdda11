import {
    type ConvertibleEntry,
    getEntryRateQuote,
    getMissingRateCurrency,
    type IsoDate,
    type RateState,
} from "@gigtally/core";
import { selectConversionContext } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../hooks/store";
import { useFormatters } from "../hooks/useFormatters";
import { Caption } from "./AppText";
import { IconText } from "./IconText";
import { Column } from "./layout";

export const RATE_STATE_ICONS: Record<RateState, string> = {
    live: "swap-horizontal",
    fixed: "lock-outline",
    provisional: "timer-sand",
};

/** Says which rate converts entry, with its date and source, or why there is none. */
export const RateNote: FC<{ entry: ConvertibleEntry; earnedDate: IsoDate }> = ({ entry, earnedDate }) => {
    const { t } = useTranslation();
    const { formatDate, formatShortDate, formatQuote } = useFormatters();
    const context = useAppSelector(selectConversionContext);
    if (entry.currency === context.refCurrency) {
        return null;
    }
    const quote = getEntryRateQuote(entry, context);
    if (quote === null) {
        const currency = getMissingRateCurrency(entry, context);
        const text = currency === null ? t("rates.notDownloaded") : t("rates.notPublished", { currency });
        return <IconText icon="alert-outline" color="warning" text={text} />;
    }
    const date = formatShortDate(earnedDate);
    return (
        <Column $gap={2}>
            <IconText
                icon={RATE_STATE_ICONS[quote.state]}
                text={t(`rates.quotes.${quote.state}`, { quote: formatQuote(quote), date: formatDate(quote.date) })}
            />
            {quote.state === "provisional" && <Caption>{t("rates.provisionalNote", { date })}</Caption>}
            {quote.state === "fixed" && quote.date !== earnedDate && (
                <Caption>{t("rates.earlierDateNote", { date })}</Caption>
            )}
        </Column>
    );
};
