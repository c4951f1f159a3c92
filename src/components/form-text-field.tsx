import type { ReactNode } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { translate, type TranslationKey } from '@/lib/i18n';

import { TextField, type TextFieldProps } from './text-field';

/** Translates a validation error. A form's yup schema gives translation keys as its messages. */
export function translateFieldError(error: FieldError | undefined): string | undefined {
  return error?.message ? translate(error.message as TranslationKey) : undefined;
}

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'ref'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error) ?? error}
      {...props}
    />
  );
}
