import { type ReactNode, useState } from 'react';

import { formatDay } from '@/lib/time';

import { PickerField } from './field';
import { MonthCalendar } from './month-calendar';
import { Sheet } from './sheet';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, as is `minDate`. */
  value: string;
  onChange: (dateKey: string) => void;
  minDate?: string;
  error?: string;
}

export function DateField({ label, value, onChange, minDate, error }: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        valueLabel={value ? formatDay(value) : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <MonthCalendar
          value={value}
          minDate={minDate}
          onChange={(dateKey) => {
            setIsOpen(false);
            onChange(dateKey);
          }}
        />
      </Sheet>
    </>
  );
}
