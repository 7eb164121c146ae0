import type { Due } from '../assignments/due';
import { convertFromZone } from '../parsing/convertFromZone';
import type { TimeMatch } from '../parsing/findTimes';
import type { Candidate } from './candidates';
import type { Line } from './lines';
import { hasFullDate, listClauses, type Row, type RowClause } from './rows';
import { isGeneralRule, isWorkHeading, namesExam } from './vocabulary';

/** "Everything is due at 2pm." */
export function isTimeRule(clause: RowClause): boolean {
  const { time, marker, text } = clause;
  return (
    time !== null &&
    marker === 'due' &&
    !hasFullDate(clause) &&
    (isGeneralRule(text) || isWorkHeading(clause.title))
  );
}

/** The default time of each line: that of the rule above it, or else of the first rule below. */
export function mapDefaultTimes(rows: Row[]): Map<Line, TimeMatch | null> {
  const clauses = rows.flatMap(listClauses);
  let rule = clauses.find(isTimeRule);
  return new Map(
    clauses.map((clause) => {
      if (isTimeRule(clause)) rule = clause;
      return [clause.line, rule?.time ?? null];
    }),
  );
}

export function findDueTime(
  { titleClause, dateClause }: Candidate,
  details: RowClause[],
  defaultTime: TimeMatch | null,
): TimeMatch | null {
  const ownTime = titleClause?.group ? null : titleClause?.time;
  const cellTime = details.find(({ title, time }) => title === '' && time)?.time;
  const statedTime = ownTime ?? dateClause.time ?? cellTime;
  if (statedTime || namesExam(titleClause?.title ?? '')) return statedTime ?? dateClause.column?.time ?? null;
  return titleClause?.column?.time ?? dateClause.column?.time ?? defaultTime;
}

export function toLocalDue(dueDate: string, match: TimeMatch | null): Due {
  if (!match?.zone) return { dueDate, dueTime: match?.time ?? null };
  const { date, time } = convertFromZone({ date: dueDate, time: match.time }, match.zone);
  return { dueDate: date, dueTime: time };
}
