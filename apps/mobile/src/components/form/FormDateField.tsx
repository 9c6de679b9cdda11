import type { ReactNode } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";
import { DateField, type DateFieldProps } from "../fields/DateField";

type FormDateFieldProps<Values extends FieldValues> = Omit<DateFieldProps, "value" | "onChange" | "onClear"> & {
    name: FieldPath<Values>;
};

/** Binds a DateField to the field name of the surrounding FormProvider. An optional date can be cleared to null. */
export const FormDateField = <Values extends FieldValues>({
    name,
    ...props
}: FormDateFieldProps<Values>): ReactNode => {
    const { field } = useController<Values>({ name });
    return (
        <DateField
            value={field.value}
            onChange={field.onChange}
            onClear={props.isRequired ? undefined : () => field.onChange(null)}
            {...props}
        />
    );
};
