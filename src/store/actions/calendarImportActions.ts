import { applyCalendarImport, rememberReview } from '@/domain/schoolCalendar/applyImport';
import { MAX_CALENDAR_MEGABYTES, readCalendar } from '@/domain/schoolCalendar/readCalendar';
import { type CalendarReview, reviewCalendar, type ReviewCourse } from '@/domain/schoolCalendar/review';
import { t } from '@/locales/i18n';
import { SUBJECT_COLORS } from '@/theme/colors';

import type { StoreContext } from '../context';
import { type PickResult, readPickedFile } from './readPickedFile';

export interface CalendarImportActions {
  /** Reads a calendar and compares it with the stored work, without changing anything. */
  pickCalendar(): Promise<PickResult<CalendarReview>>;
  /** `courses` is the selected part of `review`. */
  importCourses(courses: ReviewCourse[], review: CalendarReview): void;
}

export function createCalendarImportActions({
  store,
  services,
  updateTables,
  showNotice,
}: StoreContext): CalendarImportActions {
  function parseReview(text: string): CalendarReview {
    const fallbackNames = {
      title: t('calendarImport.untitled'),
      subject: t('calendarImport.defaultSubject'),
    };
    return reviewCalendar(
      readCalendar(text),
      store.getState().tables,
      services.clock.now().getTime(),
      fallbackNames,
    );
  }

  return {
    pickCalendar: () => readPickedFile(services.files, MAX_CALENDAR_MEGABYTES, parseReview),

    importCourses(courses, review) {
      updateTables((tables, write) => ({
        ...applyCalendarImport(tables, courses, SUBJECT_COLORS, write),
        settings: rememberReview(tables.settings, review),
      }));
      showNotice(t('notice.imported', { count: courses.flatMap((course) => course.items).length }));
    },
  };
}
