import { CHIP_ID_FIELDS, type ChipKind, type EntryDraft } from "@gigtally/core";
import { addChip, selectOrderedChips } from "@gigtally/redux";
import { useNavigation } from "@react-navigation/native";
import { type FC, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppButton } from "../../components/AppButton";
import { SectionTitle } from "../../components/AppText";
import { ChipLabelDialog } from "../../components/ChipLabelDialog";
import { ChoiceChip } from "../../components/ChoiceChip";
import { SplitRow, WrapRow } from "../../components/layout";
import { useAppDispatch, useAppSelector } from "../../hooks/store";

export const ChipField: FC<{ kind: ChipKind }> = ({ kind }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { field } = useController<EntryDraft>({ name: CHIP_ID_FIELDS[kind] });
    const [initialChipId] = useState(field.value);
    const [isAdding, setIsAdding] = useState(false);
    const { activeChips, archivedChips } = useAppSelector((state) => selectOrderedChips(state, kind));
    const chips = [...activeChips, ...archivedChips.filter(({ id }) => id === field.value || id === initialChipId)];
    return (
        <View>
            {/* The negative margins keep the 48 dp button from adding space around the title. */}
            <SplitRow style={{ marginTop: -14, marginBottom: -8, marginRight: -12, zIndex: 1 }}>
                <SectionTitle>{t(`chips.kinds.${kind}`)}</SectionTitle>
                <AppButton
                    label={t("common.edit")}
                    accessibilityLabel={t(`chips.edit.${kind}`)}
                    onPress={() => navigation.navigate("ChipManager", { kind })}
                />
            </SplitRow>
            <WrapRow testID={`chip-field-${kind}`} $rowGap={0}>
                {chips.map(({ id, label }) => (
                    <ChoiceChip
                        key={id}
                        role="radio"
                        label={label}
                        isSelected={id === field.value}
                        onPress={() => field.onChange(id === field.value ? null : id)}
                    />
                ))}
                <ChoiceChip
                    leadingIcon="plus"
                    label={t("common.add")}
                    accessibilityLabel={t(`chips.add.${kind}`)}
                    onPress={() => setIsAdding(true)}
                />
            </WrapRow>
            {isAdding && (
                <ChipLabelDialog
                    kind={kind}
                    conflictingChips={[]}
                    onSubmit={(label) => field.onChange(dispatch(addChip(kind, label)))}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </View>
    );
};
