import { toDateString } from '@/domain/dates';
import {
  swapTimetableWeeks,
  type TimetableWeek,
  toggleLessonDay,
  toggleTwoWeekTimetable,
} from '@/domain/lessons';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

export interface LessonActions {
  toggleLessonDay(subjectId: string, weekday: number, week: TimetableWeek): void;
  toggleTwoWeekTimetable(): void;
  swapTimetableWeeks(): void;
}

export function createLessonActions({ store, updateTables }: StoreContext): LessonActions {
  return {
    toggleLessonDay: (subjectId, weekday, week) =>
      updateTables(({ subjects, settings }) => ({
        subjects: subjects.map((subject) =>
          subject.id === subjectId ? toggleLessonDay(subject, weekday, week, settings.weekAParity) : subject,
        ),
      })),

    toggleTwoWeekTimetable() {
      const removesWeekB = store.getState().tables.settings.weekAParity !== undefined;
      updateTables(
        (tables, { now }) => toggleTwoWeekTimetable(tables, toDateString(now)),
        removesWeekB ? { message: t('lessons.weekBRemoved') } : undefined,
      );
    },

    swapTimetableWeeks: () => updateTables(swapTimetableWeeks),
  };
}
