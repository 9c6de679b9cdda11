import { type ImageSource, MAX_RECEIPT_COUNT, MAX_RECEIPT_MEGABYTES } from "@gigtally/core";
import type { ReceiptRefusal } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { SectionTitle } from "../../components/AppText";
import { ChoiceChip } from "../../components/ChoiceChip";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Column, WrapRow } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { ReceiptGallery } from "../../components/ReceiptGallery";
import { useServices } from "../../hooks/useServices";
import type { ReceiptEditor } from "./useReceiptChanges";

const LIMITS = { maxCount: MAX_RECEIPT_COUNT, maxMegabytes: MAX_RECEIPT_MEGABYTES };

export const ReceiptsField: FC<{ receipts: ReceiptEditor }> = ({ receipts }) => {
    const { t } = useTranslation();
    const { device } = useServices();
    const [refusals, setRefusals] = useState<ReceiptRefusal[]>([]);
    const addReceipts = async (source: ImageSource): Promise<void> => setRefusals(await receipts.addReceipts(source));
    const openSettings = (): void => {
        setRefusals([]);
        void device.openSystemSettings();
    };
    return (
        <Column $gap={4}>
            <SectionTitle>{t("receipts.title")}</SectionTitle>
            <ReceiptGallery attachments={receipts.attachments} onRemove={receipts.removeReceipt} />
            {[...new Set(refusals)].map((refusal) =>
                refusal === "denied" ? (
                    <ConfirmDialog
                        key={refusal}
                        title={t("receipts.denied")}
                        message={t("receipts.deniedHint")}
                        confirmLabel={t("receipts.openSettings")}
                        onConfirm={openSettings}
                        onCancel={() => setRefusals([])}
                    />
                ) : (
                    <Notice key={refusal} isError message={t(`receipts.refusals.${refusal}`, LIMITS)} />
                )
            )}
            <WrapRow $rowGap={0}>
                <ChoiceChip
                    leadingIcon="camera-outline"
                    label={t("receipts.takePhoto")}
                    isDisabled={receipts.isAdding}
                    onPress={() => addReceipts("camera")}
                />
                <ChoiceChip
                    leadingIcon="image-outline"
                    label={t("receipts.choosePhotos")}
                    isDisabled={receipts.isAdding}
                    onPress={() => addReceipts("library")}
                />
                {receipts.isAdding && <ActivityIndicator />}
            </WrapRow>
        </Column>
    );
};
