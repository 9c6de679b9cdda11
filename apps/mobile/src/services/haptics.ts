import type { Haptics } from "@gigtally/core";
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export const haptics: Haptics = {
    playImpactFeedback: () => void impactAsync(ImpactFeedbackStyle.Medium),
    playSelectionFeedback: () => void selectionAsync(),
};
