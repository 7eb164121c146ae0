import { type Due, getDueTimestamp } from '../assignments/due';
import type { Assignment, Tables } from '../schema';
import { type DeadlineGroup, findTargetSubject, type GroupTarget } from './groups';
import { createLink, getSourceDue, isListOverCalendar, isOlderRevision } from './links';
import type { Candidate, Match } from './Matcher';
import { matchCandidates } from './matching';
import type { ImportSource } from './source';

/** What the student changed about one incoming deadline. */
export interface Correction {
  title?: string;
  due?: Due;
  target?: GroupTarget;
  /** It is not the stored work that it resembles. */
  isSeparate?: boolean;
}

export interface ReviewEdits {
  /** By group key. */
  targets: Record<string, GroupTarget>;
  /** By item id. */
  corrections: Record<number, Correction>;
}

export interface ReviewItem extends Candidate {
  /** The deadline's index in its source. */
  id: number;
  /** `stored` is work that the planner already has, with nothing to change. */
  status: 'new' | 'moved' | 'declined' | 'doubtful' | 'past' | 'other' | 'stored';
  /** The correction's target, or else the group's. */
  target: GroupTarget;
  match?: Match;
  correction?: Correction;
}

export interface ReviewGroup extends Pick<DeadlineGroup, 'key' | 'course' | 'name'> {
  target: GroupTarget;
  items: ReviewItem[];
}

export interface Cancellation {
  assignment: Assignment;
  /** False if the event is only missing from the file. */
  isExplicit: boolean;
}

export interface ImportReview {
  source: ImportSource;
  groups: ReviewGroup[];
  /** The items of all groups, soonest first. */
  items: ReviewItem[];
  cancellations: Cancellation[];
}

function isMoved({ due, link }: Candidate, { assignment, isCertain }: Match): boolean {
  if (isOlderRevision(link, assignment)) return false;
  // Comparing with the last import too leaves a date that the student changed alone.
  return [assignment, getSourceDue(assignment)].every((known) =>
    // Another source's bare date says nothing against a known time on that day.
    due.dueTime === null && !isCertain
      ? known.dueDate !== due.dueDate
      : getDueTimestamp(known) !== getDueTimestamp(due),
  );
}

function getStatus(candidate: Candidate, match: Match | undefined, now: number): ReviewItem['status'] {
  if (match) return isMoved(candidate, match) ? 'moved' : 'stored';
  if (getDueTimestamp(candidate.due) < now) return 'past';
  if (candidate.deadline.kind !== 'deadline') return candidate.deadline.kind;
  return candidate.isDeclined ? 'declined' : 'new';
}

/** Most platforms cancel a deadline by leaving it out. That shows only in a course and period that the file covers. */
function listCancellations(
  source: ImportSource,
  items: ReviewItem[],
  assignments: Assignment[],
): Cancellation[] {
  const matchedIds = new Set(items.map(({ match }) => match?.assignment.id));
  const cancelledUids = new Set(source.cancelledUids);
  const unreadUids = new Set(source.unreadEntries.map(({ uid }) => uid));
  const coveredCourses = new Set(items.flatMap(({ match, link }) => (match?.isCertain && link.course) || []));
  const lastDate = source.deadlines.at(-1)?.due.dueDate ?? '';

  return assignments.flatMap((assignment) => {
    const link = assignment.calendarSource;
    if (!link || assignment.status !== 'open' || matchedIds.has(assignment.id)) return [];
    const due = getSourceDue(assignment);
    const isExplicit = cancelledUids.has(link.uid);
    const isCovered =
      coveredCourses.has(link.course ?? '') &&
      getDueTimestamp(due) >= source.readAt &&
      due.dueDate <= lastDate;
    return isExplicit || (isCovered && !unreadUids.has(link.uid)) ? [{ assignment, isExplicit }] : [];
  });
}

function collectDeclinedUids({ settings, assignments }: Tables): Set<string | undefined> {
  const uids = new Set<string | undefined>(settings.reviewedEventUids);
  for (const { calendarSource } of assignments) uids.delete(calendarSource?.uid);
  return uids;
}

/** Compares the grouped deadlines of `source`, as the student has edited them, with the stored work. */
export function reviewImport(
  source: ImportSource,
  deadlineGroups: DeadlineGroup[],
  edits: ReviewEdits,
  tables: Tables,
): ImportReview {
  const declinedUids = collectDeclinedUids(tables);
  const idsByDeadline = new Map(source.deadlines.map((deadline, id) => [deadline, id]));
  const findSubjectId = (target: GroupTarget): string | null =>
    findTargetSubject(tables.subjects, target)?.id ?? null;
  const groups: ReviewGroup[] = [];
  const entries: { id: number; candidate: Candidate; group: ReviewGroup }[] = [];

  for (const { key, course, name, deadlines, suggestedTarget, isTargetAssumed } of deadlineGroups) {
    const group: ReviewGroup = {
      key,
      course,
      name,
      target: edits.targets[key] ?? suggestedTarget,
      items: [],
    };
    const groupSubjectId = findSubjectId(group.target);
    groups.push(group);
    for (const deadline of deadlines) {
      const id = idsByDeadline.get(deadline) ?? -1;
      const { title = deadline.title, due = deadline.due, target } = edits.corrections[id] ?? {};
      const link = createLink(source.origin, deadline, groupSubjectId);
      const candidate = {
        deadline,
        link,
        title,
        due,
        subjectId: target ? findSubjectId(target) : groupSubjectId,
        isSubjectAssumed: isTargetAssumed && !edits.targets[key] && !target,
        isDeclined: [link.uid, ...(deadline.isUidShared ? [] : deadline.aliasUids)].some((uid) =>
          declinedUids.has(uid),
        ),
      };
      entries.push({ id, candidate, group });
    }
  }
  entries.sort((first, second) => first.id - second.id);

  const matches = matchCandidates(
    entries.filter(({ id }) => !edits.corrections[id]?.isSeparate).map(({ candidate }) => candidate),
    tables,
    source.readAt,
  );
  const items: ReviewItem[] = [];
  for (const { id, candidate, group } of entries) {
    const match = matches.get(candidate);
    const item = {
      ...candidate,
      id,
      match,
      target: edits.corrections[id]?.target ?? group.target,
      correction: edits.corrections[id],
      status: getStatus(candidate, match, source.readAt),
    };
    group.items.push(item);
    items.push(item);
  }
  return { source, groups, items, cancellations: listCancellations(source, items, tables.assignments) };
}

export function isSelectedByDefault({ status, match, deadline, link }: ReviewItem): boolean {
  if (status !== 'moved' || !match) return status === 'new';
  // A syllabus is usually older than the calendar, which the school keeps up to date.
  if (isListOverCalendar(link, match.assignment)) return false;
  return match.assignment.status === 'open' && (match.isCertain || deadline.kind === 'deadline');
}

/** Whether the source has nothing upcoming that the student has not seen before. */
export function hasNothingNew({ items, cancellations }: ImportReview): boolean {
  const isUnseen = ({ status, isDeclined }: ReviewItem): boolean =>
    status === 'new' || status === 'moved' || (status === 'doubtful' && !isDeclined);
  return cancellations.length === 0 && !items.some(isUnseen);
}

/** The distinct names of the targets that are not subjects yet. */
export function listNewSubjectNames({ items }: ImportReview): string[] {
  const names = items.filter(({ subjectId }) => subjectId === null).map(({ target }) => target.newName);
  return [...new Set(names)].filter((name) => name.trim() !== '');
}
