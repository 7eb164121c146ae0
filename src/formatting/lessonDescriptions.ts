import { countDaysBetween } from '@/domain/dates';
import { t } from '@/locales/i18n';

import type { Formatter } from './formatter';

/** "Next lesson · Thu". From a week ahead the weekday alone is ambiguous, so the date is added. */
export function describeLesson(
  key: 'nextLesson' | 'lessonAfter',
  date: string,
  today: string,
  { formatDate }: Formatter,
): string {
  return t(`lessons.${key}`, {
    day: formatDate(date, countDaysBetween(today, date) < 7 ? 'weekday' : 'day'),
  });
}
