import NativePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { CalendarIdentifier, getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { toTimestamp, toWallClock } from '@/domain/dates';

import type { DateTimePicker, InlinePickerProps, PickerOptions } from './DateTimePicker';

/** Times are picked on a day with no clock change, so that every time exists. */
const TIME_PICKER_DATE = '2027-01-15';

function toPickerDate({ mode, value }: PickerOptions): Date {
  return new Date(mode === 'date' ? toTimestamp(value, '12:00') : toTimestamp(TIME_PICKER_DATE, value));
}

function openAndroidPicker(options: PickerOptions): Promise<string | null> {
  const { mode, locale } = options;
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(options),
      is24Hour: locale.uses24HourClock ?? undefined,
      firstDayOfWeek: locale.firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, date) => resolve(toWallClock(date)[mode]),
      onDismiss: () => resolve(null),
    });
  });
}

/** The picker follows the phone's calendar setting. An explicit locale also drops its first weekday and 24-hour settings. */
function getIosPickerLocale({ mode, locale }: PickerOptions): string | undefined {
  if (mode === 'time' || getCalendars()[0].calendar === CalendarIdentifier.GREGORY) return undefined;
  return `${locale.languageTag.replaceAll('-', '_')}@calendar=gregorian`;
}

function IosPicker(props: InlinePickerProps): ReactNode {
  const { mode, colorScheme, accentColor, onChange } = props;
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={toPickerDate(props)}
      locale={getIosPickerLocale(props)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toWallClock(date)[mode])}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidPicker }
    : { kind: 'inline', Component: IosPicker };
