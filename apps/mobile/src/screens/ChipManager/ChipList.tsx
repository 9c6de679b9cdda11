import type { Chip } from "@gigtally/core";
import { moveChip, setChipArchived } from "@gigtally/redux";
import { type FC, type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import DraggableFlatList from "react-native-draggable-flatlist";
import { EmptyState } from "../../components/EmptyState";
import type { PopupMenuItem } from "../../components/PopupMenu";
import { useToast } from "../../components/ToastProvider";
import { useAppDispatch } from "../../hooks/store";
import { useServices } from "../../hooks/useServices";
import { ChipRow, HANDLE_COLUMN } from "./ChipRow";

/** Settles a drop in about 130 ms. The library's default spring takes over half a second. */
const DROP_SPRING = { damping: 20, mass: 0.2, stiffness: 500, energyThreshold: 1e-3 };

/** Lets the end of the list scroll clear of the toast and the home indicator. */
const CONTENT_STYLE = { paddingTop: 4, paddingBottom: 180 };

interface ChipListProps {
    chips: Chip[];
    footer: ReactElement;
    onRename(chip: Chip): void;
}

export const ChipList: FC<ChipListProps> = ({ chips, footer, onRename }) => {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { haptics } = useServices();
    // The id, not the index, identifies the dragged chip, because a sync can change the list during a drag.
    const draggedChipId = useRef<string | undefined>(undefined);

    // The list resets its drag state only when a key changes. Without a new key after a drop at the starting position,
    // the next drag of that row would be offset by the distance scrolled in between.
    const [keyVersions, setKeyVersions] = useState<Record<string, number>>({});
    const rows = chips.map((chip) => ({ chip, key: `${chip.id}:${keyVersions[chip.id] ?? 0}` }));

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

    const beginDrag = (index: number): void => {
        draggedChipId.current = chips[index]?.id;
        haptics.playImpactFeedback();
    };

    const signalPositionChange = (): void => {
        if (draggedChipId.current !== undefined) {
            haptics.playSelectionFeedback();
        }
    };

    // The store updates synchronously, so the list has its new order in the frame in which the row lands.
    const endDrag = ({ from, to }: { from: number; to: number }): void => {
        const chip = chips.find(({ id }) => id === draggedChipId.current);
        draggedChipId.current = undefined;
        if (chip === undefined) {
            return;
        }
        if (from === to) {
            setKeyVersions({ ...keyVersions, [chip.id]: (keyVersions[chip.id] ?? 0) + 1 });
        } else {
            moveToIndex(chip, to);
        }
    };

    return (
        <DraggableFlatList
            testID="chip-list"
            data={rows}
            // Every row stays mounted and measured, so a drag can cross the whole list.
            initialNumToRender={rows.length}
            keyExtractor={({ key }) => key}
            renderItem={({ item: { chip }, drag, isActive }) => (
                <ChipRow chip={chip} actions={getRowActions(chip)} isLifted={isActive} onDragStart={drag} />
            )}
            onDragBegin={beginDrag}
            onPlaceholderIndexChange={signalPositionChange}
            onDragEnd={endDrag}
            activationDistance={5}
            dragHitSlop={{ right: -HANDLE_COLUMN.edgeDistance, width: HANDLE_COLUMN.width }}
            animationConfig={DROP_SPRING}
            autoscrollThreshold={64}
            autoscrollSpeed={160}
            containerStyle={{ flex: 1 }}
            contentContainerStyle={CONTENT_STYLE}
            ListEmptyComponent={
                <EmptyState icon="tag-outline" title={t("chips.empty")} message={t("chips.emptyHint")} />
            }
            ListFooterComponent={footer}
        />
    );
};
