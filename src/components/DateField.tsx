import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

import { Button } from './Button';

/** Dates are like 2027-07-04. */
export interface DateFieldProps {
  label: string;
  value: string | null;
  first: string;
  last: string;
  onChange(date: string): void;
}

/** Opens the system's calendar: a dialog on Android, and in place on iOS. */
export function DateField({ label, value, first, last, onChange }: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { primary } = usePalette();
  return (
    <>
      <Button
        compact
        look="plain"
        glyph="forecast"
        label={value ? `${label}: ${strings.when.isoDate(value)}` : label}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          display="inline"
          accentColor={primary}
          value={parseISO(value ?? first)}
          minimumDate={parseISO(first)}
          maximumDate={parseISO(last)}
          onValueChange={(_, date) => {
            setIsOpen(false);
            onChange(lightFormat(date, 'yyyy-MM-dd'));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
