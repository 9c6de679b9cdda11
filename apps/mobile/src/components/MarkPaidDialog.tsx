import type { Entry } from "@gigtally/core";
import { selectToday } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../hooks/store";
import { useStatusChange } from "../hooks/useStatusChange";
import { ConfirmDialog } from "./ConfirmDialog";
import { DateField } from "./fields/DateField";

export const MarkPaidDialog: FC<{ entry: Entry; onClose(): void }> = ({ entry, onClose }) => {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const changeStatus = useStatusChange();
    const [paidDate, setPaidDate] = useState(today);
    const confirmPayment = (): void => {
        changeStatus(entry.id, { status: "paid", paidDate });
        onClose();
    };
    return (
        <ConfirmDialog
            title={t("pipeline.paidQuestion")}
            message={entry.name}
            confirmLabel={t("common.confirm")}
            onConfirm={confirmPayment}
            onCancel={onClose}
        >
            <DateField
                isRequired
                label={t("fields.paidDate")}
                value={paidDate}
                maxDate={today}
                onChange={setPaidDate}
            />
        </ConfirmDialog>
    );
};
