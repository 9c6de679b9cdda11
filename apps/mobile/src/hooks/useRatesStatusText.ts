import { selectHasRefreshFailed, selectLatestSnapshot } from "@gigtally/redux";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "./store";
import { useFormatters } from "./useFormatters";

export const useRatesStatusText = (): string => {
    const { t } = useTranslation();
    const { formatShortDate } = useFormatters();
    const snapshot = useAppSelector(selectLatestSnapshot);
    const hasRefreshFailed = useAppSelector(selectHasRefreshFailed);
    const dateText = snapshot === null ? t("rates.none") : t("rates.dated", { date: formatShortDate(snapshot.date) });
    return hasRefreshFailed ? `${dateText} · ${t("rates.refreshFailed")}` : dateText;
};
