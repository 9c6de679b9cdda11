import type { IsoDate } from "@gigtally/core";
import { type FC, useState } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { DatePicker } from "./DatePicker";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

export interface DateFieldProps extends FieldProps {
    value: IsoDate | null;
    maxDate?: IsoDate;
    onChange(date: IsoDate): void;
    onClear?(): void;
}

export const DateField: FC<DateFieldProps> = ({ value, maxDate, onChange, onClear, ...fieldProps }) => {
    const { formatDate } = useFormatters();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            <PickerField
                {...fieldProps}
                icon="calendar-blank-outline"
                valueText={value === null ? null : formatDate(value)}
                onPress={() => setIsPickerOpen(true)}
                onClear={value === null ? undefined : onClear}
            />
            {isPickerOpen && (
                <DatePicker
                    label={fieldProps.label}
                    value={value}
                    maxDate={maxDate}
                    onChange={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
};
