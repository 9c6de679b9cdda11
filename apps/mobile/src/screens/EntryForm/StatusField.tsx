import { canMoveStatus, ENTRY_STATUSES, type EntryDraft, type EntryStatus } from "@gigtally/core";
import type { FC } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "../../components/AppText";
import { ChoiceChipGroup } from "../../components/ChoiceChip";

export const StatusField: FC<{ initialStatus: EntryStatus | null }> = ({ initialStatus }) => {
    const { t } = useTranslation();
    const { field } = useController<EntryDraft, "status">({ name: "status" });
    return (
        <View>
            <SectionTitle>{t("fields.status")}</SectionTitle>
            <ChoiceChipGroup
                label={t("fields.status")}
                options={ENTRY_STATUSES}
                value={field.value}
                getLabel={(status) => t(`shortStatuses.${status}`)}
                isOptionDisabled={(status) => !canMoveStatus(initialStatus, status)}
                onChange={field.onChange}
            />
        </View>
    );
};
