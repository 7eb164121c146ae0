import type { Settings } from '@/domain/schema';

export interface LocaleSettings {
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  /** The `Intl` calendar that gives Gregorian dates in this locale, where `gregory` does not. */
  gregorianCalendarId?: 'iso8601';
}

export interface SystemService {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  getLocaleSettings(): LocaleSettings;
  subscribeToForeground(listener: (isForeground: boolean) => void): void;
  /** Reports an error that nothing caught, before the system's own handler closes the app. */
  subscribeToUncaughtErrors(listener: (error: unknown) => void): void;
  /** Whether the device is in another zone than when the JavaScript runtime started. */
  hasTimeZoneChanged(): boolean;
  /** Themes what the system draws for the app, such as the keyboard and its dialogs. */
  setNativeTheme(theme: Settings['theme']): void;
  reloadApp(): Promise<void>;
  openSettings(): Promise<void>;
}
