import type { Total } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters";
import type { TextColor } from "./AppText";
import { IconText } from "./IconText";

/** Names the amounts that total leaves out, if any. label tells apart several totals that share a panel. */
export const UnconvertedNote: FC<{ total: Total; label?: string; color?: TextColor }> = ({
    total,
    label,
    color = "warning",
}) => {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    if (total.unconverted.length === 0) {
        return null;
    }
    const amounts = total.unconverted
        .map(({ value, currency }) => formatMoney(value, currency))
        .join(t("common.listSeparator"));
    const text = t("rates.notConverted", { amounts });
    return <IconText icon="alert-outline" color={color} text={label === undefined ? text : `${label} · ${text}`} />;
};
