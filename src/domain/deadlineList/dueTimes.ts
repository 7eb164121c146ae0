import type { Due } from '../assignments/due';
import { convertFromZone } from '../parsing/convertFromZone';
import type { TimeMatch } from '../parsing/findTimes';
import type { Description } from './descriptions';
import type { Line } from './lines';
import { hasFullDate, hasTitle, type RowClause } from './rows';
import { isGeneralRule, isWorkHeading, namesExam } from './vocabulary';

/** Whether the clause sets the time of other work, as "Everything is due at 2pm" does. */
export function isTimeRule(clause: RowClause): boolean {
  const { time, marker, text, title } = clause;
  return (
    time !== undefined &&
    time.kind !== 'partOfDay' &&
    marker === 'due' &&
    !hasFullDate(clause) &&
    (isGeneralRule(text) || isWorkHeading(title))
  );
}

/** The default time of each line: that of the rule above it, or else of the first rule below. */
export function mapDefaultTimes(clauses: RowClause[]): Map<Line, TimeMatch | undefined> {
  let rule = clauses.find(isTimeRule);
  return new Map(
    clauses.map((clause) => {
      if (isTimeRule(clause)) rule = clause;
      return [clause.line, rule?.time];
    }),
  );
}

export function findDueTime(
  { candidate, details, title }: Description,
  defaultTime?: TimeMatch,
): TimeMatch | undefined {
  const { titleClause, dateClause } = candidate;
  return (
    (titleClause?.group ? undefined : titleClause?.time) ??
    dateClause.time ??
    details.find((clause) => clause.time && !hasTitle(clause))?.time ??
    titleClause?.column?.time ??
    dateClause.column?.time ??
    (namesExam(title) ? undefined : defaultTime)
  );
}

export function toLocalDue(dueDate: string, match: TimeMatch | undefined): Due {
  if (!match?.zone) return { dueDate, dueTime: match?.time ?? null };
  const { date, time } = convertFromZone({ date: dueDate, time: match.time }, match.zone);
  return { dueDate: date, dueTime: time };
}
