import { useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { useAnimatedReaction } from "react-native-reanimated";

type OnAnimValInit = NonNullable<DraggableFlatListProps<unknown>["onAnimValInit"]>;

/** Corrects where the list drops a dragged row. Returns the list's onAnimValInit prop. */
export const useDropTarget = (rowCount: number, footerHeight: number): OnAnimValInit => {
    const [animatedValues, setAnimatedValues] = useState<Parameters<OnAnimValInit>[0] | null>(null);

    // The library ignores rows outside its viewable range, which lags after mounting and during an auto-scroll.
    useAnimatedReaction(
        () => [animatedValues?.viewableIndexMin.value, animatedValues?.viewableIndexMax.value],
        () => {
            animatedValues?.viewableIndexMin.set(0);
            animatedValues?.viewableIndexMax.set(rowCount - 1);
        }
    );

    // The library moves its gap only while the row overlaps another, so a fast drag onto the footer would miss the end.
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
