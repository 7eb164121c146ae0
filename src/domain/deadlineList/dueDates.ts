import { addDays, getWeekday } from '../dates';
import { dateSchema } from '../schema';
import type { Candidate } from './candidates';
import type { ListDate } from './dateGroups';
import { namesExam } from './vocabulary';
import { placeInYear } from './years';

interface DueDate {
  dueDate: string;
  isDoubtful: boolean;
}

function resolveDate({ date, isYearMissing }: ListDate, yearStart: string): string {
  return isYearMissing ? placeInYear(date, yearStart) : date;
}

/** Work is due at the end of a range, but an exam can be on its first day. */
function selectDates({ dateClause: { group }, titleClause }: Candidate): ListDate[] {
  if (!group?.isRange) return group?.dates ?? [];
  return namesExam(titleClause?.title ?? '') ? group.dates.slice(0, 1) : group.dates.slice(-1);
}

/** The days that a candidate is due on, without any that do not exist. */
export function listDueDates(candidate: Candidate, yearStart: string): DueDate[] {
  const reference = candidate.referenceClause?.group?.dates[0];
  const referenceDate = reference && resolveDate(reference, yearStart);

  return selectDates(candidate).flatMap((listDate) => {
    const { weekday, isDoubtful } = listDate;
    const dueDate =
      referenceDate && weekday !== null
        ? addDays(referenceDate, (weekday - getWeekday(referenceDate) + 7) % 7)
        : resolveDate(listDate, yearStart);
    if (!dateSchema.safeParse(dueDate).success) return [];
    return { dueDate, isDoubtful: isDoubtful || (weekday !== null && weekday !== getWeekday(dueDate)) };
  });
}
