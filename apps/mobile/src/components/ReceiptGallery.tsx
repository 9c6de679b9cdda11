import type { Attachment } from "@gigtally/core";
import { selectSyncState } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";
import { styled } from "styled-components/native";
import { useAppSelector } from "../hooks/store";
import { useServices } from "../hooks/useServices";
import { AppIconButton } from "./AppButton";
import { EmptyState } from "./EmptyState";
import { WrapRow } from "./layout";
import { ModalScreen } from "./ModalScreen";

const THUMBNAIL_SIZE = 64;
const MISSING_ICON = "image-off-outline";

const Thumbnail = styled(TouchableRipple)`
    align-items: center;
    justify-content: center;
    overflow: hidden;
    width: ${THUMBNAIL_SIZE}px;
    height: ${THUMBNAIL_SIZE}px;
    border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
    border-radius: 12px;
    background-color: ${({ theme }) => theme.colors.bar};
`;

const ReceiptImage: FC<{ uri: string | null; label: string }> = ({ uri, label }) => {
    const { t } = useTranslation();
    if (uri === null) {
        return <EmptyState icon={MISSING_ICON} title={t("receipts.missing")} message={t("receipts.missingHint")} />;
    }
    return (
        <ScrollView maximumZoomScale={4} contentContainerStyle={{ flex: 1 }}>
            <Image accessible role="img" aria-label={label} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
        </ScrollView>
    );
};

interface ReceiptGalleryProps {
    attachments: readonly Attachment[];
    /** Adds a remove button to the full-screen view. */
    onRemove?(attachmentId: string): void;
}

export const ReceiptGallery: FC<ReceiptGalleryProps> = ({ attachments, onRemove }) => {
    const { t } = useTranslation();
    const { documentFiles, cacheFiles } = useServices();
    const [openAttachmentId, setOpenAttachmentId] = useState<string | null>(null);
    // Renders again when a sync ends, since it can have downloaded a missing file.
    useAppSelector(selectSyncState);

    const receipts = attachments.map(({ id, localUri }, index) => ({
        id,
        label: t("receipts.numbered", { number: index + 1 }),
        uri: [documentFiles, cacheFiles].find((files) => files.hasFile(localUri))?.getUri(localUri) ?? null,
    }));
    const openReceipt = receipts.find(({ id }) => id === openAttachmentId);
    return (
        <WrapRow $rowGap={8}>
            {receipts.map(({ id, label, uri }) => (
                <Thumbnail key={id} role="button" aria-label={label} onPress={() => setOpenAttachmentId(id)}>
                    {uri === null ? (
                        <Icon source={MISSING_ICON} size={24} />
                    ) : (
                        <Image
                            source={{ uri }}
                            resizeMethod="resize"
                            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
                        />
                    )}
                </Thumbnail>
            ))}
            {openReceipt !== undefined && (
                <ModalScreen
                    title={openReceipt.label}
                    actions={
                        onRemove && (
                            <AppIconButton
                                icon="trash-can-outline"
                                label={t("receipts.remove")}
                                onPress={() => onRemove(openReceipt.id)}
                            />
                        )
                    }
                    onClose={() => setOpenAttachmentId(null)}
                >
                    <ReceiptImage uri={openReceipt.uri} label={openReceipt.label} />
                </ModalScreen>
            )}
        </WrapRow>
    );
};
