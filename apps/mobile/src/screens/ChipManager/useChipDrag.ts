import type { Chip } from "@gigtally/core";
import { useRef, useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { useSharedValue } from "react-native-reanimated";
import { useServices } from "../../hooks/useServices";

/** Settles a drop in under 200 ms. The library's default spring takes over half a second. */
const DROP_SPRING = { damping: 20, mass: 0.2, stiffness: 500, energyThreshold: 1e-3 };

type DragProps = Omit<DraggableFlatListProps<{ chip: Chip; key: string }>, "renderItem">;

/** Returns the props that make a DraggableFlatList drag chips. onMove has to update chips synchronously. */
export const useChipDrag = (chips: readonly Chip[], onMove: (chip: Chip, toIndex: number) => void): DragProps => {
    const { haptics } = useServices();
    // The id, not the index, identifies the dragged chip, because a sync can change the list during a drag.
    const draggedChipId = useRef<string | undefined>(undefined);
    const scrollOffset = useRef(0);
    const outerScrollOffset = useSharedValue(0);
    // Part of every key. A row that kept its key after a drop would show its drag offset at its new position for one
    // frame. New keys also make the library reset its drag state after a drop at the starting position.
    const [dropCount, setDropCount] = useState(0);

    return {
        data: chips.map((chip) => ({ chip, key: `${chip.id}:${dropCount}` })),
        keyExtractor: ({ key }) => key,
        // Every row stays mounted and measured, so a drag can cross the whole list.
        initialNumToRender: chips.length,
        activationDistance: 5,
        animationConfig: DROP_SPRING,
        autoscrollThreshold: 64,
        autoscrollSpeed: 160,
        outerScrollOffset,
        onScrollOffsetChange(offset) {
            scrollOffset.current = offset;
        },
        onDragBegin(index) {
            draggedChipId.current = chips[index]?.id;
            // In the first frame of a drag the library still adds the distance scrolled since the previous drag, which
            // starts an auto-scroll. It also adds the change of outerScrollOffset, so this value cancels that distance.
            outerScrollOffset.set(-scrollOffset.current);
            haptics.playImpactFeedback();
        },
        onPlaceholderIndexChange() {
            if (draggedChipId.current !== undefined) {
                haptics.playSelectionFeedback();
            }
        },
        onDragEnd({ from, to }) {
            const chip = chips.find(({ id }) => id === draggedChipId.current);
            draggedChipId.current = undefined;
            setDropCount(dropCount + 1);
            if (chip !== undefined && from !== to) {
                onMove(chip, to);
            }
        },
    };
};
