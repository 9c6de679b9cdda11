import type { EntryDraft } from "@gigtally/core";
import { selectAutoName } from "@gigtally/redux";
import type { FC } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../components/form/FormTextField";
import { useAppSelector } from "../../hooks/store";
import { useDraftErrorText } from "./useEntryForm";

export const NameField: FC<{ entryId: string }> = ({ entryId }) => {
    const { t } = useTranslation();
    const draft = useWatch<EntryDraft>() as EntryDraft;
    const autoName = useAppSelector((state) => selectAutoName(state, entryId, draft));
    const error = useDraftErrorText("name");
    return (
        <FormTextField<EntryDraft>
            name="name"
            label={t("fields.name")}
            placeholder={autoName}
            error={error}
            returnKeyType="done"
        />
    );
};

export const NotesField: FC = () => {
    const { t } = useTranslation();
    const error = useDraftErrorText("notes");
    return (
        <FormTextField<EntryDraft>
            name="notes"
            multiline
            label={t("fields.notes")}
            error={error}
            style={{ minHeight: 88 }}
        />
    );
};
