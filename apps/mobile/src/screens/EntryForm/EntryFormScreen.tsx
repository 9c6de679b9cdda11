import { type EntryFields, ENTRY_KINDS, getChipKinds } from "@gigtally/core";
import { saveEntry, selectEntryById } from "@gigtally/redux";
import { type FC, useEffect, useState } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppButton, AppIconButton } from "../../components/AppButton";
import { Caption } from "../../components/AppText";
import { DiscardGuard } from "../../components/DiscardGuard";
import { FormLayout } from "../../components/FormLayout";
import { IconText } from "../../components/IconText";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import { useServices } from "../../hooks/useServices";
import type { RootScreenProps } from "../../navigation/types";
import { AmountFields } from "./AmountFields";
import { ChipField } from "./ChipField";
import { DateFields } from "./DateFields";
import { ReceiptsField } from "./ReceiptsField";
import { ReminderFields } from "./ReminderFields";
import { StatusField } from "./StatusField";
import { NameField, NotesField } from "./TextFields";
import { getDraftErrorText, useEntryForm } from "./useEntryForm";
import { useReceiptChanges } from "./useReceiptChanges";

export const EntryFormScreen: FC<RootScreenProps<"EntryForm">> = ({ route, navigation }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { device } = useServices();
    // The id is created when the form opens, so two presses of Save make one entry.
    const [entryId] = useState(() => route.params?.entryId ?? device.createId());
    const [initialEntry] = useState(useAppSelector((state) => selectEntryById(state, entryId)));
    const [saveResult, setSaveResult] = useState<"saved" | "deleted" | "failed" | null>(null);
    const form = useEntryForm(initialEntry);
    const receipts = useReceiptChanges(entryId);
    const { field: kindField } = useController({ control: form.control, name: "kind" });
    const { errors, isDirty, isSubmitting } = form.formState;
    const hint = getDraftErrorText(t, Object.values(errors)[0]);

    useEffect(() => {
        if (saveResult === "saved") {
            navigation.popTo("Tabs", { screen: "Ledger" });
            showToast(t("entryForm.saved"));
        }
    }, [saveResult, navigation, showToast, t]);

    const submitFields = async (fields: EntryFields): Promise<void> => {
        // After a failed write the store already holds the earlier submission, so fields is compared with the store.
        const initialFields = saveResult === "failed" ? null : initialEntry;
        const submission = { entryId, fields, initialFields, receiptChanges: receipts.changes };
        setSaveResult(await dispatch(saveEntry(submission)).catch(() => "failed" as const));
    };

    return (
        <Screen
            title={initialEntry === null ? t("entryForm.newTitle") : t("entryForm.editTitle")}
            leadingAction={<AppIconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />}
            actions={<Caption style={{ marginRight: 12 }}>{`* ${t("common.required")}`}</Caption>}
        >
            <FormProvider {...form}>
                <FormLayout
                    actions={
                        <>
                            {saveResult === "failed" && <Notice isError message={t("storage.saveFailed")} />}
                            {saveResult === "deleted" && <Notice isError message={t("entryForm.deletedElsewhere")} />}
                            {hint !== undefined && (
                                <Row testID="save-hint" aria-live="polite" style={{ justifyContent: "center" }}>
                                    <IconText icon="information-outline" text={hint} />
                                </Row>
                            )}
                            <AppButton
                                mode="contained"
                                label={t("common.save")}
                                disabled={hint !== undefined || isSubmitting || receipts.isAdding}
                                onPress={form.handleSubmit(submitFields)}
                            />
                        </>
                    }
                >
                    <SegmentedControl
                        label={t("fields.kind")}
                        options={ENTRY_KINDS}
                        value={kindField.value}
                        getLabel={(kind) => t(`kinds.${kind}`)}
                        onChange={kindField.onChange}
                    />
                    <AmountFields entryId={entryId} autoFocus={initialEntry === null} />
                    <NameField entryId={entryId} />
                    {kindField.value === "income" && <StatusField initialStatus={initialEntry?.status ?? null} />}
                    {getChipKinds(kindField.value).map((chipKind) => (
                        <ChipField key={chipKind} kind={chipKind} />
                    ))}
                    <DateFields />
                    <ReminderFields />
                    <NotesField />
                    <ReceiptsField receipts={receipts} />
                </FormLayout>
            </FormProvider>
            <DiscardGuard hasChanges={saveResult !== "saved" && (isDirty || receipts.hasChanges)} />
        </Screen>
    );
};
