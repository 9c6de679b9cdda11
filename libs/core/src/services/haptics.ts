export interface Haptics {
    playImpactFeedback(): void;
    playSelectionFeedback(): void;
}
