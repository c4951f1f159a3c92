import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';

import { Button } from './button';
import { PickerField } from './field';
import { Sheet } from './sheet';
import { Text } from './text';

function listTwoDigitNumbers(length: number, step: number): string[] {
  return Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  error?: string;
}

export function TimeField({ label, value, onChange, error }: TimeFieldProps): ReactNode {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(':');
  return (
    <>
      <PickerField
        label={label}
        icon="time-outline"
        valueLabel={value}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`${label} · ${value}`}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <NumberGrid
          label={t('common.hour')}
          options={HOURS}
          value={hour}
          onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        />
        <NumberGrid
          label={t('common.minute')}
          options={MINUTES}
          value={minute}
          onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        />
      </Sheet>
    </>
  );
}

interface NumberGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="secondary">{label}</Text>
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className="h-12 w-[16.66%] p-0.5 active:opacity-60"
          >
            <View
              className={`flex-1 items-center justify-center rounded-xl ${option === value ? 'bg-primary' : 'bg-card'}`}
            >
              <Text weight={option === value ? 'bold' : 'medium'}>{option}</Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
