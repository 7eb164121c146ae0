import { addDays } from '@/domain/dates';
import { listLessonDates } from '@/domain/lessons';
import { describeLesson } from '@/formatting/lessonDescriptions';
import { t } from '@/locales/i18n';

import { useToday } from './useClock';
import { useFormatter } from './usePlanner';
import { useSubject } from './useSubjects';

const DAY_SHORTCUTS = [
  { key: 'today', dayCount: 0 },
  { key: 'tomorrow', dayCount: 1 },
  { key: 'nextWeek', dayCount: 7 },
] as const;

interface DateShortcut {
  key: string;
  label: string;
  date: string;
}

/** The next two lessons of the subject, if it has lesson days, then today, tomorrow and next week. */
export function useDateShortcuts(subjectId?: string | null): DateShortcut[] {
  const formatter = useFormatter();
  const today = useToday();
  const lessonShortcuts = listLessonDates(useSubject(subjectId), today, 2).map((date, index) => {
    const key = index === 0 ? 'nextLesson' : 'lessonAfter';
    return { key, date, label: describeLesson(key, date, today, formatter) };
  });
  const dayShortcuts = DAY_SHORTCUTS.map(({ key, dayCount }) => ({
    key,
    date: addDays(today, dayCount),
    label: t(`common.${key}`),
  }));
  return [...lessonShortcuts, ...dayShortcuts];
}
