import type { ReactNode } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextField, type TextFieldProps } from "../fields/TextField";

/** Binds a TextField to the field name of the surrounding FormProvider. */
export const FormTextField = <Values extends FieldValues>({
    name,
    ...props
}: TextFieldProps & { name: FieldPath<Values> }): ReactNode => {
    const { field } = useController<Values>({ name });
    return <TextField value={field.value} onChangeText={field.onChange} onBlur={field.onBlur} {...props} />;
};
