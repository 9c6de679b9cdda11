import type { Chip } from "@gigtally/core";
import { moveChip, setChipArchived } from "@gigtally/redux";
import { type FC, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { EmptyState } from "../../components/EmptyState";
import type { PopupMenuItem } from "../../components/PopupMenu";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch } from "../../hooks/store";
import { ChipRow, HANDLE_COLUMN } from "./ChipRow";
import { useChipDrag } from "./useChipDrag";
import { useDropTarget } from "./useDropTarget";

/** Lets the end of the list scroll clear of the toast and the home indicator. */
const FOOTER_STYLE = { paddingBottom: 180 };

interface ChipListProps {
    chips: Chip[];
    footer: ReactElement;
    onRename(chip: Chip): void;
}

export const ChipList: FC<ChipListProps> = ({ chips, footer, onRename }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [footerHeight, setFooterHeight] = useState(0);
    const receiveAnimatedValues = useDropTarget(chips.length, footerHeight);

    const moveToIndex = (chip: Chip, toIndex: number): void => {
        const fromIndex = chips.indexOf(chip);
        if (dispatch(moveChip(chip.id, toIndex))) {
            const message = t("chips.moved", { label: chip.label, position: toIndex + 1, total: chips.length });
            showToast(message, () => dispatch(moveChip(chip.id, fromIndex)));
        }
    };

    const archiveChip = (chip: Chip): void => {
        dispatch(setChipArchived(chip.id, true));
        showToast(t("chips.archived", { label: chip.label }), () => dispatch(setChipArchived(chip.id, false)));
    };

    const getRowActions = (chip: Chip): PopupMenuItem[] => {
        const index = chips.indexOf(chip);
        const moves = [
            { label: t("chips.moveToTop"), icon: "arrow-collapse-up", toIndex: 0 },
            { label: t("chips.moveUp"), icon: "arrow-up", toIndex: index - 1 },
            { label: t("chips.moveDown"), icon: "arrow-down", toIndex: index + 1 },
        ];
        return [
            ...moves
                .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < chips.length)
                .map(({ toIndex, ...item }) => ({ ...item, onPress: () => moveToIndex(chip, toIndex) })),
            { label: t("chips.rename"), icon: "pencil-outline", onPress: () => onRename(chip) },
            { label: t("chips.archive"), icon: "archive-outline", onPress: () => archiveChip(chip) },
        ];
    };

    const dragProps = useChipDrag(chips, moveToIndex);

    return (
        <DraggableFlatList
            testID="chip-list"
            {...dragProps}
            onAnimValInit={receiveAnimatedValues}
            renderItem={({ item: { chip }, drag, isActive }) => (
                <ChipRow chip={chip} actions={getRowActions(chip)} isLifted={isActive} onDragStart={drag} />
            )}
            dragHitSlop={{ right: -HANDLE_COLUMN.edgeDistance, width: HANDLE_COLUMN.width }}
            containerStyle={{ flex: 1 }}
            ListEmptyComponent={
                <EmptyState icon="tag-outline" title={t("chips.empty")} message={t("chips.emptyHint")} />
            }
            ListFooterComponent={
                <View style={FOOTER_STYLE} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
                    {footer}
                </View>
            }
        />
    );
};
