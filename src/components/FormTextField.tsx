import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to the string field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
