import type { Chip } from "@gigtally/core";
import { restoreChip } from "@gigtally/redux";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../components/AppButton";
import { SectionTitle } from "../../components/AppText";
import { Column, Row } from "../../components/layout";
import { useAppDispatch } from "../../hooks/store";
import { ChipSummary } from "./ChipSummary";

export const ArchivedChips: FC<{ chips: readonly Chip[] }> = ({ chips }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    if (chips.length === 0) {
        return null;
    }
    return (
        <Column $gap={0} style={{ paddingLeft: 24, paddingRight: 16 }}>
            <SectionTitle>{t("chips.archivedTitle")}</SectionTitle>
            {chips.map((chip) => (
                <Row key={chip.id}>
                    <ChipSummary chip={chip} />
                    <AppButton
                        label={t("chips.restore")}
                        accessibilityLabel={t("chips.restoreChip", { label: chip.label })}
                        onPress={() => dispatch(restoreChip(chip.id))}
                    />
                </Row>
            ))}
        </Column>
    );
};
