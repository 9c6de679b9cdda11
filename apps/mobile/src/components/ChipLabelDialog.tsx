import { type Chip, type ChipKind, MAX_CHIP_LABEL_LENGTH, validateChipLabel } from "@gigtally/core";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";
import { TextField } from "./fields/TextField";

interface ChipLabelDialogProps {
    kind: ChipKind;
    /** The label to rename. Without it, the dialog adds a chip. */
    initialLabel?: string;
    /** The chips whose labels are refused as duplicates. */
    conflictingChips: readonly Chip[];
    onSubmit(label: string): void;
    onClose(): void;
}

export const ChipLabelDialog: FC<ChipLabelDialogProps> = ({
    kind,
    initialLabel,
    conflictingChips,
    onSubmit,
    onClose,
}) => {
    const { t } = useTranslation();
    const [label, setLabel] = useState(initialLabel ?? "");
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const error = validateChipLabel(label, kind, conflictingChips);
    const isErrorVisible = error !== null && (error !== "blank" || hasSubmitted);
    const submitLabel = (): void => {
        setHasSubmitted(true);
        if (error === null) {
            onSubmit(label);
            onClose();
        }
    };
    return (
        <ConfirmDialog
            title={initialLabel === undefined ? t(`chips.add.${kind}`) : t("chips.rename")}
            confirmLabel={initialLabel === undefined ? t("common.add") : t("chips.rename")}
            onConfirm={submitLabel}
            onCancel={onClose}
        >
            {/* Uncontrolled: a value passed through the dialog's portal arrives a render late and breaks IME input. */}
            <TextField
                autoFocus
                label={t("chips.label")}
                defaultValue={initialLabel ?? ""}
                error={isErrorVisible ? t(`chips.errors.${error}`, { maxLength: MAX_CHIP_LABEL_LENGTH }) : undefined}
                returnKeyType="done"
                onChangeText={setLabel}
                onSubmitEditing={submitLabel}
            />
        </ConfirmDialog>
    );
};
