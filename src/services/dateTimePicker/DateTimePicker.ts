import type { ComponentType } from 'react';

import type { LocaleSettings } from '../system/SystemService';

export interface PickerOptions {
  mode: 'date' | 'time';
  /** `2027-03-14` or `08:00`, according to `mode`. */
  value: string;
  locale: LocaleSettings;
}

export interface InlinePickerProps extends PickerOptions {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
}

/** Android has a system dialog. iOS has a view, which the app shows in a dialog of its own. */
export type DateTimePicker =
  | { kind: 'dialog'; open: (options: PickerOptions) => Promise<string | null> }
  | { kind: 'inline'; Component: ComponentType<InlinePickerProps> };
