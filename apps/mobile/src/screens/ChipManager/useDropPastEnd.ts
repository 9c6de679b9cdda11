import { useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { useAnimatedReaction } from "react-native-reanimated";

type OnAnimValInit = NonNullable<DraggableFlatListProps<unknown>["onAnimValInit"]>;

/**
 * Makes a row that is dragged over the footer take the last position. The library moves its gap only while the row
 * overlaps another, so a fast drag would leave the gap behind. Returns the list's onAnimValInit prop.
 */
export const useDropPastEnd = (rowCount: number, footerHeight: number): OnAnimValInit => {
    const [animatedValues, setAnimatedValues] = useState<Parameters<OnAnimValInit>[0] | null>(null);
    useAnimatedReaction(
        () => {
            if (animatedValues === null) {
                return false;
            }
            const { isDraggingCell, hoverOffset, activeCellSize, scrollViewSize } = animatedValues;
            return (
                isDraggingCell.value && hoverOffset.value + activeCellSize.value >= scrollViewSize.value - footerHeight
            );
        },
        (isPastEnd) => {
            if (isPastEnd) {
                animatedValues?.spacerIndexAnim.set(rowCount - 1);
            }
        }
    );
    return setAnimatedValues;
};
