import { groupBy } from '../collections';
import { foldText } from '../text';

export interface ListedDeadline {
  /** Empty if the row has only a date. */
  title: string;
  dueDate: string;
  dueTime: string | null;
  /** False for an event or a doubtful row. A past deadline is still a deadline. */
  isDeadline: boolean;
  subjectId: string | null;
  /** The text of a course column, whether or not a subject matches it. */
  course: string | null;
  notes: string;
  /** Unique in the list, and the same after the date has moved. */
  sourceKey: string;
}

export type UnkeyedDeadline = Omit<ListedDeadline, 'sourceKey'>;

function mergeDeadlines(first: UnkeyedDeadline, second: UnkeyedDeadline): UnkeyedDeadline {
  return {
    ...first,
    dueTime: first.dueTime ?? second.dueTime,
    isDeadline: first.isDeadline || second.isDeadline,
    notes: first.notes || second.notes,
  };
}

/** A syllabus often lists a deadline twice: in its timetable and in a summary. */
export function mergeDuplicates(deadlines: UnkeyedDeadline[]): UnkeyedDeadline[] {
  const groups = groupBy(deadlines, ({ subjectId, course, title, dueDate }) =>
    [subjectId ?? course, foldText(title).replace(/[ #:-]/g, ''), dueDate].join('\n'),
  );
  return [...groups.values()].map((group) => group.reduce(mergeDeadlines));
}

export function addSourceKeys(deadlines: UnkeyedDeadline[]): ListedDeadline[] {
  const counts = new Map<string, number>();
  return deadlines.map((deadline) => {
    const name = foldText(`${deadline.course ?? ''}:${deadline.title}`);
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return { ...deadline, sourceKey: `${name}:${count}` };
  });
}
