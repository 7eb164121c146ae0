import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { describeValidationError } from '@/formatting/descriptions';

import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface FormTextFieldProps extends TextInputProps {
  /** The name of a string field of the surrounding `FormProvider`. */
  name: string;
  hint?: string;
}

export function FormTextField({ name, hint, ...props }: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <Field label={props.label} hint={hint} error={describeValidationError(fieldState.error?.message)}>
      <TextInput ref={ref} value={value} onChangeText={onChange} hasError={fieldState.invalid} {...props} />
    </Field>
  );
}
