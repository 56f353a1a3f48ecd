import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type {
  Control,
  FieldPath,
  FieldPathValue,
  FieldValues,
} from 'react-hook-form';
import { ChoiceField } from './ChoiceField';
import type { ChoiceFieldProps } from './ChoiceField';
import { DateField } from './DateField';
import type { DateFieldProps } from './DateField';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';
import { ToggleField } from './ToggleField';
import type { ToggleFieldProps } from './ToggleField';

/** The props of a field whose value and error come from a react-hook-form control. */
type BoundProps<
  Props,
  Values extends FieldValues,
  Output,
  Name = FieldPath<Values>,
> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      // A field that is merely passed over is checked on submit.
      onBlur={fieldState.isDirty ? field.onBlur : undefined}
      error={fieldState.error?.message}
    />
  );
}

/** An optional date can be cleared, which sets it to null. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={props.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoiceField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  ...props
}: BoundProps<
  ChoiceFieldProps<FieldPathValue<Values, Name>>,
  Values,
  Output,
  Name
>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleFieldProps, Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ToggleField {...props} value={field.value} onChange={field.onChange} />
  );
}
