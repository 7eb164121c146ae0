import type { ReactNode } from 'react';

import { type DateTimeProps, DateTimeTrigger } from './DateTimeTrigger';
import { useKitDependencies } from './KitContext';
import { SelectButton } from './SelectButton';

interface DateTimeButtonProps extends DateTimeProps {
  /** Shown instead of `value`, which is then only where the picker starts. */
  placeholder?: string;
  isBorderless?: boolean;
}

export function DateTimeButton({ placeholder, isBorderless, ...props }: DateTimeButtonProps): ReactNode {
  const { formatDate, formatTime } = useKitDependencies().formatter;
  const isDate = props.mode === 'date';
  const valueText = placeholder ?? (isDate ? formatDate(props.value) : formatTime(props.value));
  return (
    <DateTimeTrigger {...props}>
      {(openPicker) => (
        <SelectButton
          label={props.label}
          valueText={valueText}
          icon={isDate ? 'calendar-outline' : 'time-outline'}
          isBorderless={isBorderless}
          onPress={openPicker}
        />
      )}
    </DateTimeTrigger>
  );
}
