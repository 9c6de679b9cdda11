import { type Chip, CHIP_KINDS } from "@gigtally/core";
import { addChip, renameChip, selectOrderedChips } from "@gigtally/redux";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppButton, AppIconButton } from "../../components/AppButton";
import { Caption } from "../../components/AppText";
import { ChipLabelDialog } from "../../components/ChipLabelDialog";
import { Column } from "../../components/layout";
import { BackButton, Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAppDispatch, useAppSelector } from "../../hooks/store";
import type { RootScreenProps } from "../../navigation/types";
import { SCREEN_PADDING } from "../../theme/metrics";
import { ArchivedChips } from "./ArchivedChips";
import { ChipList } from "./ChipList";

export const ChipManagerScreen: FC<RootScreenProps<"ChipManager">> = ({ route }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [kind, setKind] = useState(route.params.kind);
    const [isAdding, setIsAdding] = useState(false);
    const [chipToRename, setChipToRename] = useState<Chip | null>(null);
    const { activeChips, archivedChips } = useAppSelector((state) => selectOrderedChips(state, kind));
    return (
        <Screen
            title={t("chips.title")}
            leadingAction={<BackButton />}
            actions={<AppIconButton icon="plus" label={t("common.add")} onPress={() => setIsAdding(true)} />}
        >
            <Column style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 }}>
                <SegmentedControl
                    label={t("fields.kind")}
                    options={CHIP_KINDS}
                    value={kind}
                    getLabel={(option) => t(`chips.lists.${option}`)}
                    onChange={setKind}
                />
                <Caption>{t("chips.dragHint")}</Caption>
            </Column>
            <ChipList
                key={kind}
                chips={activeChips}
                onRename={setChipToRename}
                footer={
                    <>
                        <AppButton
                            icon="plus"
                            label={t(`chips.add.${kind}`)}
                            style={{ alignSelf: activeChips.length === 0 ? "center" : "flex-start", margin: 8 }}
                            onPress={() => setIsAdding(true)}
                        />
                        <ArchivedChips chips={archivedChips} />
                    </>
                }
            />
            {/* Adding the label of an archived chip restores that chip, so only active chips conflict. */}
            {isAdding && (
                <ChipLabelDialog
                    kind={kind}
                    conflictingChips={activeChips}
                    onSubmit={(label) => dispatch(addChip(kind, label))}
                    onClose={() => setIsAdding(false)}
                />
            )}
            {chipToRename !== null && (
                <ChipLabelDialog
                    kind={kind}
                    initialLabel={chipToRename.label}
                    conflictingChips={[...activeChips, ...archivedChips].filter(({ id }) => id !== chipToRename.id)}
                    onSubmit={(label) => dispatch(renameChip(chipToRename.id, label))}
                    onClose={() => setChipToRename(null)}
                />
            )}
        </Screen>
    );
};
