import { toDateString, toWallClock } from './dates';
import type { Subject, Tables } from './schema';
import { findSubjectByName, listActiveSubjects } from './subjects';
import { collectIds } from './tables';

/** August. */
const SCHOOL_YEAR_START_MONTH = 8;

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function getSchoolYearStart(date: string): number {
  return getYear(date) - (Number(date.slice(5, 7)) < SCHOOL_YEAR_START_MONTH ? 1 : 0);
}

/** The latest day on which an active subject replaced an archived one of the same name. */
function findTermStart(subjects: Subject[]): string | undefined {
  return subjects
    .filter(({ archived }) => archived)
    .flatMap(({ name }) => findSubjectByName(subjects, name) ?? [])
    .map(({ createdAt }) => toWallClock(createdAt).date)
    .sort()
    .at(-1);
}

/** The dates of this term on which the active subjects were created, had work due or got a mark, sorted. */
function listActivityDates({ subjects, assignments, marks }: Tables, today: string): string[] {
  const activeSubjects = listActiveSubjects(subjects);
  const activeIds = collectIds(activeSubjects);
  const termStart = findTermStart(subjects);
  return [
    ...activeSubjects.map(({ createdAt }) => toWallClock(createdAt).date),
    ...assignments.filter(({ subjectId }) => activeIds.has(subjectId)).map(({ dueDate }) => dueDate),
    ...marks.filter(({ subjectId }) => activeIds.has(subjectId)).map(({ date }) => date),
  ]
    .filter((date) => date <= today && (termStart === undefined || date >= termStart))
    .sort();
}

function formatYears(firstYear: number, lastYear: number): string {
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${String(lastYear).slice(2)}`;
}

/** The school year that holds both dates, or else their calendar years, as in the southern hemisphere. */
function formatPeriod(firstDate: string, lastDate: string): string {
  const startYear = getSchoolYearStart(firstDate);
  return startYear === getSchoolYearStart(lastDate)
    ? formatYears(startYear, startYear + 1)
    : formatYears(getYear(firstDate), getYear(lastDate));
}

/** An unused label for the term that is ending. A year's later terms are numbered from 2. */
export function suggestTermLabel(
  tables: Tables,
  now: number,
  formatNumberedLabel: (period: string, termNumber: number) => string,
): string {
  const today = toDateString(now);
  const dates = listActivityDates(tables, today);
  const period = formatPeriod(dates[0] ?? today, dates.at(-1) ?? today);
  const usedLabels = new Set(tables.subjects.map(({ termLabel }) => termLabel));
  let label = period;
  for (let termNumber = 2; usedLabels.has(label); termNumber += 1)
    label = formatNumberedLabel(period, termNumber);
  return label;
}
