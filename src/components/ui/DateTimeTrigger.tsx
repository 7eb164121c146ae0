import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { t } from '@/locales/i18n';
import type { InlinePickerProps } from '@/services/dateTimePicker/DateTimePicker';

import { Dialog } from './Dialog';
import { useKitDependencies } from './KitContext';

export interface DateTimeProps {
  label: string;
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

interface InlinePickerDialogProps extends DateTimeProps {
  Picker: ComponentType<InlinePickerProps>;
  onClose: () => void;
}

function InlinePickerDialog({
  Picker,
  label,
  mode,
  value,
  onChange,
  onClose,
}: InlinePickerDialogProps): ReactNode {
  const { locale } = useKitDependencies().formatter;
  const { colorScheme, colors } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <Dialog
      title={label}
      actions={[{ label: t('common.done'), onPress: () => onChange(pickedValue) }]}
      onClose={onClose}
    >
      {/* The iOS calendar needs the dialog's full width. */}
      <View className="-mx-6 items-center">
        <Picker
          mode={mode}
          value={pickedValue}
          locale={locale}
          colorScheme={colorScheme}
          accentColor={colors.accentInk}
          onChange={setPickedValue}
        />
      </View>
    </Dialog>
  );
}

/** Connects any control to the device's date or time picker. */
export function DateTimeTrigger({
  children,
  ...props
}: DateTimeProps & { children: (openPicker: () => void) => ReactNode }): ReactNode {
  const { dateTimePicker, formatter } = useKitDependencies();
  const { locale } = formatter;
  const [isOpen, setIsOpen] = useState(false);

  async function openPicker(): Promise<void> {
    if (dateTimePicker.kind === 'inline') return setIsOpen(true);
    const pickedValue = await dateTimePicker.open({ mode: props.mode, value: props.value, locale });
    if (pickedValue) props.onChange(pickedValue);
  }

  return (
    <>
      {children(openPicker)}
      {isOpen && dateTimePicker.kind === 'inline' && (
        <InlinePickerDialog Picker={dateTimePicker.Component} onClose={() => setIsOpen(false)} {...props} />
      )}
    </>
  );
}
