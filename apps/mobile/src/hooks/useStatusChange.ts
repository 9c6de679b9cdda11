import type { StatusChange } from "@gigtally/core";
import { changeEntryStatus } from "@gigtally/redux";
import { useTranslation } from "react-i18next";
import { useToast } from "../components/ToastProvider";
import { useAppDispatch } from "./store";

/** Returns a function that changes an entry's status and confirms it once it is stored. */
export const useStatusChange = (): ((entryId: string, change: StatusChange) => void) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    return (entryId, change) => {
        dispatch(changeEntryStatus(entryId, change)).then(
            () => showToast(t("pipeline.moved", { status: t(`statuses.${change.status}`) })),
            () => showToast(t("storage.saveFailed"))
        );
    };
};
