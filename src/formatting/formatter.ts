import type { Due } from '@/domain/assignments/due';
import { memoize } from '@/domain/collections';
import { addDays, toWallClock } from '@/domain/dates';
import { roundToTenth } from '@/domain/decimal';
import { t } from '@/locales/i18n';
import type { LocaleSettings } from '@/services/system/SystemService';

const REFERENCE_SUNDAY = '2027-01-03';

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  numericDay: { day: 'numeric', month: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  locale: LocaleSettings;
  /** Whether the locale writes 4/5 for 4 May. */
  isDayFirst(): boolean;
  /** The default style shows the year only when it is not the current one. */
  formatDate(date: string, style?: DateStyle): string;
  /** Without the weekday, and with the year only when it is not the current one. */
  formatDayAndMonth(date: string): string;
  formatWeekday(weekday: number, style: 'weekday' | 'narrowWeekday' | 'longWeekday'): string;
  formatTime(time: string): string;
  formatDue(due: Due): string;
  formatMoment(moment: number | string): string;
  formatPercent(percent: number | null): string;
}

export function createFormatter(locale: LocaleSettings, currentYear: number): Formatter {
  function getOptions(style: DateStyle | 'time'): Intl.DateTimeFormatOptions {
    if (style !== 'time') return DATE_STYLES[style];
    if (locale.uses24HourClock) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    return {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock === false ? 'h12' : undefined,
    };
  }

  // Hermes calls the platform to construct a format and for each date, so both are cached.
  const getFormat = memoize((style: DateStyle | 'time') => {
    // Wall-clock strings are formatted as UTC, so the device's zone cannot shift them.
    const format = new Intl.DateTimeFormat(locale.languageTag, {
      ...getOptions(style),
      calendar: locale.gregorianCalendarId ?? 'gregory',
      timeZone: 'UTC',
    });
    return memoize((dateTime: string) => format.format(Date.parse(`${dateTime}:00Z`)));
  });

  function formatWallClock(style: DateStyle | 'time', date: string, time: string): string {
    return getFormat(style)(`${date}T${time}`);
  }

  function isInCurrentYear(date: string): boolean {
    return date.startsWith(`${currentYear}-`);
  }

  function formatDate(date: string, style?: DateStyle): string {
    return formatWallClock(style ?? (isInCurrentYear(date) ? 'day' : 'dayWithYear'), date, '12:00');
  }

  function formatTime(time: string): string {
    return formatWallClock('time', REFERENCE_SUNDAY, time);
  }

  function formatDue({ dueDate, dueTime }: Due): string {
    return dueTime ? `${formatDate(dueDate)}, ${formatTime(dueTime)}` : formatDate(dueDate);
  }

  return {
    locale,
    formatDate,
    formatTime,
    formatDue,
    isDayFirst() {
      // Hermes on iOS ignores `numberingSystem`. In every script's digits, 22 sorts after 11.
      const [first = '', second = ''] = formatDate('2027-11-22', 'numericDay').match(/(\S)\1/gu) ?? [];
      return first > second;
    },
    formatDayAndMonth: (date) => formatDate(date, isInCurrentYear(date) ? 'dayAndMonth' : 'dayWithYear'),
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatMoment(moment) {
      const { date, time } = toWallClock(moment);
      return formatDue({ dueDate: date, dueTime: time });
    },
    formatPercent: (percent) =>
      percent === null ? '—' : t('common.percent', { value: roundToTenth(percent).toFixed(1) }),
  };
}
