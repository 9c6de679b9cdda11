import { type Entry, NEXT_UNPAID_STATUSES } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "../../components/ActionBar";
import { AppButton } from "../../components/AppButton";
import { WrapRow } from "../../components/layout";
import { useChase } from "../../hooks/useChase";
import { useStatusChange } from "../../hooks/useStatusChange";

export const CaseActions: FC<{ entry: Entry; onMarkPaid(): void }> = ({ entry, onMarkPaid }) => {
    const { t } = useTranslation();
    const changeStatus = useStatusChange();
    const chasePayment = useChase();
    if (entry.status === null || entry.status === "paid") {
        return null;
    }
    const nextStatus = NEXT_UNPAID_STATUSES[entry.status];
    const secondaryAction =
        nextStatus === null
            ? { label: t("chase.action"), onPress: () => chasePayment(entry) }
            : {
                  label: t(`pipeline.actions.${nextStatus}`),
                  onPress: () => changeStatus(entry.id, { status: nextStatus }),
              };
    return (
        <ActionBar>
            <WrapRow $rowGap={8}>
                <AppButton mode="contained-tonal" style={{ flexGrow: 1 }} {...secondaryAction} />
                <AppButton
                    mode="contained"
                    style={{ flexGrow: 1 }}
                    label={t("pipeline.actions.paid")}
                    onPress={onMarkPaid}
                />
            </WrapRow>
        </ActionBar>
    );
};
