import { type EntryDraft, getOptionalDateFields } from "@gigtally/core";
import { selectToday } from "@gigtally/redux";
import type { FC } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField } from "../../components/form/FormDateField";
import { GridCell, WrapRow } from "../../components/layout";
import { useAppSelector } from "../../hooks/store";
import { useDraftErrorText } from "./useEntryForm";

export const DateFields: FC = () => {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const [kind, status] = useWatch<EntryDraft, ["kind", "status"]>({ name: ["kind", "status"] });
    const paidDateProps = { isRequired: true, maxDate: today, error: useDraftErrorText("paidDate") };
    return (
        <WrapRow $align="flex-start" $rowGap={8}>
            <GridCell>
                <FormDateField<EntryDraft>
                    isRequired
                    name="earnedDate"
                    label={kind === "expense" ? t("fields.date") : t("fields.earnedDate")}
                />
            </GridCell>
            {getOptionalDateFields({ kind, status }).map((name) => (
                <GridCell key={name}>
                    <FormDateField<EntryDraft>
                        name={name}
                        label={t(`fields.${name}`)}
                        {...(name === "paidDate" && paidDateProps)}
                    />
                </GridCell>
            ))}
        </WrapRow>
    );
};
