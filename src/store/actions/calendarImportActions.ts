import { applyCalendarImport, rememberReview } from '@/domain/schoolCalendar/applyImport';
import { MAX_CALENDAR_MEGABYTES, readCalendar } from '@/domain/schoolCalendar/readCalendar';
import { type CalendarReview, reviewCalendar, type ReviewCourse } from '@/domain/schoolCalendar/review';
import { t } from '@/locales/i18n';
import { SUBJECT_COLORS } from '@/theme/colors';

import type { StoreContext } from '../context';
import type { Persistence } from '../persistence/persistence';
import { type PickResult, readPickedFile } from './readPickedFile';

export interface CalendarImportActions {
  /** Reads a calendar and compares it with the stored work, without changing anything. */
  pickCalendar(): Promise<PickResult<CalendarReview>>;
  /** `courses` is the selected part of `review`. */
  importCourses(courses: ReviewCourse[], review: CalendarReview): void;
}

export function createCalendarImportActions(
  context: StoreContext,
  persistence: Persistence,
): CalendarImportActions {
  const { store, services, updateTables } = context;

  function parseReview(bytes: Uint8Array): CalendarReview {
    const fallbackNames = {
      title: t('calendarImport.untitled'),
      subject: t('calendarImport.defaultSubject'),
    };
    return reviewCalendar(
      readCalendar(new TextDecoder().decode(bytes)),
      store.getState().tables,
      services.clock.now().getTime(),
      fallbackNames,
    );
  }

  return {
    pickCalendar: () => readPickedFile(context, MAX_CALENDAR_MEGABYTES, parseReview),

    importCourses(courses, review) {
      const count = courses.flatMap((course) => course.items).length;
      updateTables(
        (tables, write) => ({
          ...applyCalendarImport(tables, courses, SUBJECT_COLORS, write),
          settings: rememberReview(tables.settings, review),
        }),
        { message: t('notice.imported', { count }) },
      );
      persistence.requestCopy();
    },
  };
}
