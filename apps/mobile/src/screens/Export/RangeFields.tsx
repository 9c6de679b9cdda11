import { type DateRange, getYearRange } from "@gigtally/core";
import type { FC } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "../../components/AppText";
import { ChoiceChip } from "../../components/ChoiceChip";
import { DateField } from "../../components/fields/DateField";
import { GridCell, WrapRow } from "../../components/layout";

export const RangeFields: FC<{ currentYear: number; range: DateRange; onChange(range: DateRange): void }> = ({
    currentYear,
    range,
    onChange,
}) => {
    const { t } = useTranslation();
    const presets = [
        { label: t("export.thisYear"), presetRange: getYearRange(currentYear) },
        { label: t("export.lastYear"), presetRange: getYearRange(currentYear - 1) },
    ];
    return (
        <View>
            <SectionTitle>{t("export.range")}</SectionTitle>
            <WrapRow>
                {presets.map(({ label, presetRange }) => (
                    <ChoiceChip
                        key={label}
                        role="radio"
                        label={label}
                        isSelected={presetRange.startDate === range.startDate && presetRange.endDate === range.endDate}
                        onPress={() => onChange(presetRange)}
                    />
                ))}
            </WrapRow>
            <WrapRow $align="flex-start" $rowGap={8}>
                <GridCell>
                    <DateField
                        label={t("export.from")}
                        value={range.startDate}
                        onChange={(startDate) => onChange({ ...range, startDate })}
                    />
                </GridCell>
                <GridCell>
                    <DateField
                        label={t("export.to")}
                        value={range.endDate}
                        error={range.endDate < range.startDate ? t("export.reversedRange") : undefined}
                        onChange={(endDate) => onChange({ ...range, endDate })}
                    />
                </GridCell>
            </WrapRow>
        </View>
    );
};
