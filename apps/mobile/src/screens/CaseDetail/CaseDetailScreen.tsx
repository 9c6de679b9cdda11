import type { Entry } from "@gigtally/core";
import { deleteEntry, selectEntryAttachments, selectEntryById } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppIconButton } from "../../components/AppButton";
import { AppText, SectionTitle } from "../../components/AppText";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { EmptyState } from "../../components/EmptyState";
import { ConvertedAmount, EntryAmount } from "../../components/EntryAmounts";
import { Column, ScreenScrollView, WrapRow } from "../../components/layout";
import { MarkPaidDialog } from "../../components/MarkPaidDialog";
import { RateNote } from "../../components/RateNote";
import { ReceiptGallery } from "../../components/ReceiptGallery";
import { BackButton, Screen } from "../../components/Screen";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import type { RootScreenProps } from "../../navigation/types";
import { CaseActions } from "./CaseActions";
import { DatePanel, DescriptionPanel } from "./DetailPanels";
import { StatusStepper } from "./StatusStepper";

const CaseDetail: FC<{ entry: Entry }> = ({ entry }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const attachments = useAppSelector((state) => selectEntryAttachments(state, entry.id));
    const [openDialog, setOpenDialog] = useState<"markPaid" | "delete" | null>(null);
    const closeDialog = (): void => setOpenDialog(null);
    const askForPaidDate = (): void => setOpenDialog("markPaid");
    const confirmDeletion = (): void => {
        navigation.goBack();
        dispatch(deleteEntry(entry.id)).then(
            () => showToast(t("caseDetail.deleted")),
            () => showToast(t("storage.saveFailed"))
        );
    };
    return (
        <Screen
            title={t(`kinds.${entry.kind}`)}
            leadingAction={<BackButton />}
            actions={
                <>
                    <AppIconButton
                        icon="pencil-outline"
                        label={t("common.edit")}
                        onPress={() => navigation.navigate("EntryForm", { entryId: entry.id })}
                    />
                    <AppIconButton
                        icon="trash-can-outline"
                        label={t("caseDetail.delete")}
                        onPress={() => setOpenDialog("delete")}
                    />
                </>
            }
        >
            <ScreenScrollView>
                <Column $gap={4}>
                    <AppText selectable variant="titleLarge">
                        {entry.name}
                    </AppText>
                    <WrapRow $gap={12}>
                        <EntryAmount entry={entry} isLarge />
                        <ConvertedAmount entry={entry} variant="bodyLarge" />
                    </WrapRow>
                    <RateNote entry={entry} earnedDate={entry.earnedDate} />
                </Column>
                {entry.status !== null && (
                    <StatusStepper entryId={entry.id} status={entry.status} onMarkPaid={askForPaidDate} />
                )}
                <DatePanel entry={entry} />
                <DescriptionPanel entry={entry} />
                {attachments.length > 0 && (
                    <Column>
                        <SectionTitle>{t("receipts.title")}</SectionTitle>
                        <ReceiptGallery attachments={attachments} />
                    </Column>
                )}
            </ScreenScrollView>
            <CaseActions entry={entry} onMarkPaid={askForPaidDate} />
            {openDialog === "markPaid" && <MarkPaidDialog entry={entry} onClose={closeDialog} />}
            {openDialog === "delete" && (
                <ConfirmDialog
                    isDestructive
                    title={t("caseDetail.deleteQuestion")}
                    message={t("caseDetail.deleteWarning", { name: entry.name })}
                    confirmLabel={t("common.delete")}
                    onConfirm={confirmDeletion}
                    onCancel={closeDialog}
                />
            )}
        </Screen>
    );
};

export const CaseDetailScreen: FC<RootScreenProps<"CaseDetail">> = ({ route }) => {
    const { t } = useTranslation();
    const entry = useAppSelector((state) => selectEntryById(state, route.params.entryId));
    if (entry === null) {
        return (
            <Screen title="" leadingAction={<BackButton />}>
                <EmptyState
                    icon="trash-can-outline"
                    title={t("caseDetail.deleted")}
                    message={t("caseDetail.deletedHint")}
                />
            </Screen>
        );
    }
    return <CaseDetail entry={entry} />;
};
