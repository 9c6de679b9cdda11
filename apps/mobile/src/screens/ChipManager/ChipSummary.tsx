import type { Chip } from "@gigtally/core";
import { selectEntryCountsByChipId } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { AppText, Caption } from "../../components/AppText";
import { useAppSelector } from "../../hooks/store";

/** A chip's label and entry count, as one screen-reader element. */
export const ChipSummary: FC<{ chip: Chip } & Pick<ViewProps, "accessibilityActions" | "onAccessibilityAction">> = ({
    chip,
    ...accessibilityProps
}) => {
    const { t } = useTranslation();
    const count = useAppSelector((state) => selectEntryCountsByChipId(state).get(chip.id) ?? 0);
    const countText = t("common.entryCount", { count });
    return (
        <View
            accessible
            aria-label={`${chip.label}, ${countText}`}
            style={{ flex: 1, paddingVertical: 8 }}
            {...accessibilityProps}
        >
            <AppText
                testID={chip.archived ? "archived-chip-label" : "chip-label"}
                variant="bodyLarge"
                color={chip.archived ? "onSurfaceVariant" : "onSurface"}
            >
                {chip.label}
            </AppText>
            <Caption>{countText}</Caption>
        </View>
    );
};
