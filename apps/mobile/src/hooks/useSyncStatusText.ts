import { selectSettings, selectSyncState } from "@gigtally/redux";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "./store";
import { useFormatters } from "./useFormatters";

export const useSyncStatusText = (): string => {
    const { t } = useTranslation();
    const { formatTimestamp } = useFormatters();
    const { syncEnabled, lastSyncedAt } = useAppSelector(selectSettings);
    const { isSyncing, pauseReason } = useAppSelector(selectSyncState);
    if (!syncEnabled) {
        return t("sync.off");
    }
    if (!isSyncing && pauseReason !== null) {
        return t(`sync.paused.${pauseReason}`);
    }
    return isSyncing || lastSyncedAt === null
        ? t("sync.running")
        : t("sync.lastSynced", { time: formatTimestamp(lastSyncedAt) });
};
