import type { Candidate } from './candidates';
import type { Line } from './lines';
import { isCourse, listClauses, type Row } from './rows';
import { isWorkHeading } from './vocabulary';

function getTitleLine({ titleClause, dateClause }: Candidate): Line {
  return (titleClause ?? dateClause).line;
}

/**
 * The line that is only a subject's name and applies to each candidate.
 * A teacher writes it above the work, and a learning platform below.
 */
export function mapCourseLines(rows: Row[], candidates: Candidate[]): Map<Candidate, Line | undefined> {
  const titleLines = new Set(candidates.map(getTitleLine));
  const courseRows = rows.filter((row) => row.cells.length === 1 && listClauses(row).some(isCourse));
  const courseLines = new Set(courseRows.map(({ line }) => line));
  // Another heading may be a subject that the student does not have.
  const headingLines = new Set(
    candidates.map(({ entry: { heading } }) =>
      heading && !isWorkHeading(heading.title) ? heading.line : null,
    ),
  );

  const lines = [...new Set(rows.flatMap(listClauses).map(({ line }) => line))];
  const sequence = lines.filter((line) => titleLines.has(line) || courseLines.has(line));
  const areCourses = sequence.map((line) => courseLines.has(line));
  const isBelowWork = areCourses[0] === false && areCourses.at(-1) === true;

  const courseLinesByLine = new Map<Line, Line | undefined>();
  let courseLine: Line | undefined;
  for (const line of isBelowWork ? lines.reverse() : lines) {
    if (courseLines.has(line)) courseLine = line;
    else if (headingLines.has(line)) courseLine = undefined;
    courseLinesByLine.set(line, courseLine);
    if (isBelowWork && titleLines.has(line)) courseLine = undefined;
  }
  return new Map(candidates.map((candidate) => [candidate, courseLinesByLine.get(getTitleLine(candidate))]));
}
