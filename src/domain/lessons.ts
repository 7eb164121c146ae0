import { toggleNumber } from './collections';
import { addDays, countDaysBetween, getWeekday, getWeekStart } from './dates';
import type { LessonDays, Subject, Tables, WeekParity } from './schema';

export const TIMETABLE_WEEKS = ['A', 'B'] as const;

/** Timetable weeks start on Sunday, which splits neither a Monday-to-Saturday nor a Sunday-to-Thursday week. */
const FIRST_EVEN_WEEK_START = '1970-01-04';
const CYCLE_DAYS = 14;
const NO_LESSON_DAYS: LessonDays = { even: [], odd: [] };

export type TimetableWeek = (typeof TIMETABLE_WEEKS)[number];
type Timetable = Pick<Tables, 'subjects' | 'settings'>;

export function getTimetableWeekStart(date: string): string {
  return getWeekStart(date, getWeekday(FIRST_EVEN_WEEK_START));
}

export function getWeekParity(date: string): WeekParity {
  return Math.floor(countDaysBetween(FIRST_EVEN_WEEK_START, date) / 7) % 2 === 0 ? 'even' : 'odd';
}

function invertParity(parity: WeekParity): WeekParity {
  return parity === 'even' ? 'odd' : 'even';
}

/** The parities that `week` covers. Without `weekAParity`, every week is the same. */
function listParities(week: TimetableWeek, weekAParity?: WeekParity): [WeekParity, ...WeekParity[]] {
  if (!weekAParity) return ['even', 'odd'];
  return [week === 'A' ? weekAParity : invertParity(weekAParity)];
}

export function getLessonWeekdays(subject: Subject, week: TimetableWeek, weekAParity?: WeekParity): number[] {
  const [parity] = listParities(week, weekAParity);
  return (subject.lessonDays ?? NO_LESSON_DAYS)[parity];
}

export function hasLessonDays(subject: Subject | undefined): boolean {
  const { even, odd } = subject?.lessonDays ?? NO_LESSON_DAYS;
  return even.length + odd.length > 0;
}

/** The first `count` lessons after `today`. Empty if the subject has no lesson days. */
export function listLessonDates(subject: Subject | undefined, today: string, count: number): string[] {
  const lessonDays = subject?.lessonDays;
  if (!lessonDays) return [];
  return Array.from({ length: count * CYCLE_DAYS }, (_, index) => addDays(today, index + 1))
    .filter((date) => lessonDays[getWeekParity(date)].includes(getWeekday(date)))
    .slice(0, count);
}

export function toggleLessonDay(
  subject: Subject,
  weekday: number,
  week: TimetableWeek,
  weekAParity?: WeekParity,
): Subject {
  const weekdays = toggleNumber(getLessonWeekdays(subject, week, weekAParity), weekday);
  const lessonDays = { ...(subject.lessonDays ?? NO_LESSON_DAYS) };
  for (const parity of listParities(week, weekAParity)) lessonDays[parity] = weekdays;
  return { ...subject, lessonDays };
}

function mapLessonDays(subjects: Subject[], transform: (lessonDays: LessonDays) => LessonDays): Subject[] {
  return subjects.map((subject) =>
    subject.lessonDays ? { ...subject, lessonDays: transform(subject.lessonDays) } : subject,
  );
}

/** A two-week timetable starts with this week as A and B as its copy. Ending it keeps week A. */
export function toggleTwoWeekTimetable({ subjects, settings }: Timetable, today: string): Timetable {
  const { weekAParity, ...weeklySettings } = settings;
  if (!weekAParity) return { subjects, settings: { ...settings, weekAParity: getWeekParity(today) } };
  return {
    subjects: mapLessonDays(subjects, (days) => ({ even: days[weekAParity], odd: days[weekAParity] })),
    settings: weeklySettings,
  };
}

/** Makes the A weeks B weeks and the reverse. Each letter keeps its lessons. */
export function swapTimetableWeeks({ subjects, settings }: Timetable): Timetable {
  if (!settings.weekAParity) return { subjects, settings };
  return {
    subjects: mapLessonDays(subjects, ({ even, odd }) => ({ even: odd, odd: even })),
    settings: { ...settings, weekAParity: invertParity(settings.weekAParity) },
  };
}
