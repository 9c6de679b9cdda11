import type { PopupMenuItem } from "./PopupMenu";

/** The props of a control that selects one of options. */
export interface ChoiceProps<Value> {
    options: readonly Value[];
    value: Value;
    getLabel(option: Value): string;
    onChange(option: NoInfer<Value>): void;
}

export const createChoiceItems = <Value>({ options, value, getLabel, onChange }: ChoiceProps<Value>): PopupMenuItem[] =>
    options.map((option) => ({
        label: getLabel(option),
        isSelected: option === value,
        onPress: () => onChange(option),
    }));
