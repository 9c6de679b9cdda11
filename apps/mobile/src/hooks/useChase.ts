import { type Entry, getChaseWording, getSignedAmount } from "@gigtally/core";
import { selectToday } from "@gigtally/redux";
import { useTranslation } from "react-i18next";
import { useToast } from "../components/ToastProvider";
import { useAppSelector } from "./store";
import { useFormatters } from "./useFormatters";
import { useServices } from "./useServices";

/** Returns a function that opens the share sheet with a payment reminder for the payer of entry. */
export const useChase = (): ((entry: Entry) => void) => {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { shareSheet } = useServices();
    const showToast = useToast();
    const today = useAppSelector(selectToday);
    return (entry) => {
        const amount = getSignedAmount(entry);
        const text = t(`chase.messages.${getChaseWording(entry, today)}`, {
            name: entry.name,
            amount: amount === null ? entry.currency : formatMoney(amount, entry.currency),
            date: entry.expectedPayDate === null ? "" : formatDate(entry.expectedPayDate),
        });
        shareSheet.shareText(text).catch(() => showToast(t("chase.shareFailed")));
    };
};
