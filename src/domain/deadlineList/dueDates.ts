import { countDaysBetween, getWeekday, getWeekdayDate } from '../dates';
import { dateSchema } from '../schema';
import type { Candidate } from './candidates';
import type { ListDate } from './listDates';
import { namesExam } from './vocabulary';
import { assignYear } from './years';

interface DueDate {
  dueDate: string;
  isDoubtful: boolean;
}

/** An older date is that of a source or of a historical event. */
const MAX_PAST_DAYS = 366;
const MAX_ALTERNATIVE_DAYS = 2;

/** The date with its year, or undefined if there is no such day. */
function resolveListDate({ date, isYearMissing }: ListDate, yearStart: string): string | undefined {
  return dateSchema.safeParse(isYearMissing ? assignYear(date, yearStart) : date).data;
}

/** Work is due at the end of a range, but an exam can be on its first day. */
function selectGroupDates({ dateClause: { group }, titleClause }: Candidate): ListDate[] {
  if (!group?.isRange) return group?.dates ?? [];
  return namesExam(titleClause?.title ?? '') ? group.dates.slice(0, 1) : group.dates.slice(-1);
}

/** In a timetable, "due Friday", "due today" and a column headed "Friday" count from the date of their row. */
function findDateByWeekday(
  { referenceClause, dateClause, titleClause }: Candidate,
  yearStart: string,
  today: string,
): string | undefined {
  const relativeDate = referenceClause && dateClause.group?.dates[0];
  const weekday = relativeDate ? relativeDate.weekday : titleClause?.column?.weekday;
  const rowDate = (referenceClause ?? dateClause).group?.dates[0];
  const startDate = rowDate && resolveListDate(rowDate, yearStart);
  if (relativeDate?.date === today && weekday === null) return startDate;
  if (!startDate || typeof weekday !== 'number') return undefined;
  return getWeekdayDate(startDate, weekday);
}

/** In "due Oct 26/27", each group of students has one of the days. */
function markAlternatives(dueDates: DueDate[]): DueDate[] {
  return dueDates.map(({ dueDate, isDoubtful }, index) => {
    const previous = dueDates[index - 1];
    const isAlternative =
      previous !== undefined && Math.abs(countDaysBetween(previous.dueDate, dueDate)) <= MAX_ALTERNATIVE_DAYS;
    return { dueDate, isDoubtful: isDoubtful || isAlternative };
  });
}

/** The days that a candidate is due on, without any that do not exist. */
export function listDueDates(candidate: Candidate, yearStart: string, today: string): DueDate[] {
  const weekdayDate = findDateByWeekday(candidate, yearStart, today);
  if (weekdayDate) return [{ dueDate: weekdayDate, isDoubtful: false }];

  const dueDates = selectGroupDates(candidate).flatMap((listDate) => {
    const dueDate = resolveListDate(listDate, yearStart);
    if (!dueDate) return [];
    const hasWrongWeekday = listDate.weekday !== null && listDate.weekday !== getWeekday(dueDate);
    const isOld = countDaysBetween(dueDate, today) > MAX_PAST_DAYS;
    return { dueDate, isDoubtful: listDate.isDoubtful || hasWrongWeekday || isOld };
  });
  return markAlternatives(dueDates);
}
