import type { ReactNode } from 'react';

import type { DateTimePicker, InlinePickerProps } from '@/services/dateTimePicker/DateTimePicker';

function BrowserPicker({ mode, value, colorScheme, onChange }: InlinePickerProps): ReactNode {
  return (
    <input
      required
      autoFocus
      type={mode}
      className="picker"
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      defaultValue={value}
      style={{ colorScheme }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { kind: 'inline', Component: BrowserPicker };
