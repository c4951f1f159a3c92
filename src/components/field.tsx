import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="secondary" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** Lays out a control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      {label ? <Text variant="secondary">{label}</Text> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function getFieldFrameClass(hasError: boolean, isFocused = false): string {
  const idleBorderClass = isFocused ? 'border-accent' : 'border-white/15';
  const borderClass = hasError ? 'border-error' : idleBorderClass;
  return `min-h-control flex-row items-center rounded-control border bg-card ${borderClass}`;
}

interface PickerFieldProps {
  label: string;
  icon?: IconName;
  valueLabel?: string;
  placeholder?: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  label,
  icon,
  valueLabel,
  placeholder = '',
  error,
  disabled = false,
  onPress,
}: PickerFieldProps): ReactNode {
  const text = valueLabel ?? placeholder;
  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        className={`${getFieldFrameClass(Boolean(error))} gap-2.5 px-3.5 active:opacity-70`}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <Text
          variant="heading"
          weight="regular"
          color={valueLabel && !disabled ? 'white' : 'secondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {text}
        </Text>
        {!disabled && <Icon name="chevron-down" size={16} color="secondary" />}
      </Pressable>
    </Field>
  );
}
