import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { PickerField } from './field';
import { Icon, type IconName } from './icon';
import { ROW_CLASS, RowGroup } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

interface SelectFieldProps<Value> {
  label: string;
  value: Value | undefined;
  options: readonly { value: Value; label: string; description?: string }[];
  onChange: (value: Value) => void;
  icon?: IconName;
  placeholder?: string;
  error?: string;
  disabled?: boolean;
  /** Names `value` while it is not among `options`. */
  valueLabel?: string;
  /** Shown in the sheet above the options. */
  header?: ReactNode;
  /** Shown in the sheet while `options` is empty. */
  fallback?: ReactNode;
}

export function SelectField<Value extends string | number>({
  value,
  options,
  onChange,
  valueLabel,
  header,
  fallback,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label ?? valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        {header}
        {options.length === 0 ? (
          fallback
        ) : (
          <RowGroup>
            {options.map((option) => (
              <Pressable
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                className={`${ROW_CLASS} active:bg-card`}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              >
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                  <Text className="shrink">{option.label}</Text>
                  {option.description ? (
                    <Text variant="secondary">{option.description}</Text>
                  ) : null}
                </View>
                {selectedOption && (
                  <View className="w-[22px]">
                    {option.value === value && <Icon name="checkmark" size={22} color="accent" />}
                  </View>
                )}
              </Pressable>
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
