import type { ReactElement } from 'react';
import {
    type Control,
    type FieldPathByValue,
    type FieldValues,
    useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

/** The `type` to pass to `setError` with a message that is already translated. */
export const SERVER_ERROR_TYPE = 'server';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
    TextFieldProps,
    'value' | 'error'
> & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
    /** Shown when the form's schema rejects the value. */
    invalidMessage: string;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    invalidMessage,
    ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    const { error } = fieldState;
    const errorMessage = error?.type === SERVER_ERROR_TYPE ? error.message : invalidMessage;
    return (
        <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={error && errorMessage}
            {...props}
        />
    );
}
