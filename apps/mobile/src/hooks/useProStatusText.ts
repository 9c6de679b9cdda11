import { selectIsProOwned, selectTrialDaysLeft } from "@gigtally/redux";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "./store";

export const useProStatusText = (): string => {
    const { t } = useTranslation();
    const isProOwned = useAppSelector(selectIsProOwned);
    const daysLeft = useAppSelector(selectTrialDaysLeft);
    if (isProOwned) {
        return t("pro.owned");
    }
    return daysLeft > 0 ? t("pro.daysLeft", { count: daysLeft }) : t("pro.trialEnded");
};
