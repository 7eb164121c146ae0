import { addDays, countDaysBetween } from '../dates';
import type { Assignment, WriteContext } from '../schema';
import { type AssignmentDraft, toDraft } from './draft';
import { editAssignment } from './editing';
import { moveRepeat } from './recurrence';
import {
  createOccurrence,
  getRepeat,
  listDatesAfter,
  listFollowingOccurrences,
  type SeriesScope,
} from './series';

const SHARED_FIELDS = [
  'subjectId',
  'title',
  'type',
  'dueTime',
  'priority',
  'reminderOffsets',
  'notes',
] as const;

interface EditResult {
  saved: Assignment[];
  removed: Assignment[];
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function listStepTitles(draft: AssignmentDraft): string[] {
  return draft.steps.map((step) => step.title);
}

/** Only changed fields propagate, so notes written on a later occurrence survive a rename. */
function getSharedChanges(before: AssignmentDraft, after: AssignmentDraft): Partial<AssignmentDraft> {
  const changedFields = SHARED_FIELDS.filter((field) => !isEqual(before[field], after[field]));
  const changes = Object.fromEntries(changedFields.map((field) => [field, after[field]]));
  return isEqual(listStepTitles(before), listStepTitles(after))
    ? changes
    : { ...changes, steps: after.steps };
}

function applySharedChanges(
  occurrence: Assignment,
  changes: Partial<AssignmentDraft>,
  context: WriteContext,
): Assignment {
  const steps = changes.steps?.map(({ title }) => ({
    id: context.createId(),
    title,
    done: occurrence.steps?.some((step) => step.title === title && step.done) ?? false,
  }));
  return editAssignment(occurrence, steps ? { ...changes, steps } : changes, context.now);
}

function hasSamePattern(before: AssignmentDraft, after: AssignmentDraft): boolean {
  return (
    before.dueDate === after.dueDate &&
    before.repeat?.frequency === after.repeat?.frequency &&
    isEqual(before.repeat?.weekdays, after.repeat?.weekdays)
  );
}

/** False when the repeat has only followed a new due date. */
function wasRepeatEdited(before: AssignmentDraft, after: AssignmentDraft): boolean {
  return !isEqual(before.repeat && moveRepeat(before.repeat, before.dueDate, after.dueDate), after.repeat);
}

/** The scope that an edit implies, or null if the student has to choose. */
export function inferEditScope(before: AssignmentDraft, after: AssignmentDraft): SeriesScope | null {
  if (wasRepeatEdited(before, after)) return 'following';
  if (!before.repeat) return 'single';
  const affectsOthers =
    before.dueDate !== after.dueDate || Object.keys(getSharedChanges(before, after)).length > 0;
  return affectsOthers ? null : 'single';
}

function removeOpenAfter(occurrences: Assignment[], endDate: string): EditResult {
  const removed = occurrences.filter(({ status, dueDate }) => status === 'open' && dueDate > endDate);
  return { saved: occurrences.filter((occurrence) => !removed.includes(occurrence)), removed };
}

/**
 * Moves existing occurrences onto a new pattern's dates, so that their ticks and notes are kept.
 * Each moves by `shiftDays`, as the first did, or else to the next free date from that week on.
 */
function moveOntoPattern(
  first: Assignment,
  following: Assignment[],
  { endDate, shiftDays, fillsGaps }: { endDate: string; shiftDays: number; fillsGaps: boolean },
  context: WriteContext,
): EditResult {
  const dates = new Set(listDatesAfter(first, endDate));
  const freeDates = new Set(dates);
  for (const { dueDate } of following) freeDates.delete(addDays(dueDate, shiftDays));
  const result: EditResult = { saved: [first], removed: [] };

  for (const occurrence of following) {
    const shiftedDate = addDays(occurrence.dueDate, shiftDays);
    // Moving it to a later free date would mark future work as done.
    if (occurrence.status === 'completed' && !dates.has(shiftedDate)) continue;
    const dueDate = dates.has(shiftedDate)
      ? shiftedDate
      : [...freeDates].find((date) => countDaysBetween(shiftedDate, date) > -7);
    if (dueDate) {
      freeDates.delete(dueDate);
      result.saved.push({ ...editAssignment(occurrence, { dueDate }, context.now), series: first.series });
    } else {
      result.removed.push(occurrence);
    }
  }
  if (fillsGaps) result.saved.push(...[...freeDates].map((date) => createOccurrence(first, date, context)));
  return result;
}

/** Applies an edit to `original` and the occurrences after it. Completed occurrences are never removed. */
export function editWithFollowing(
  assignments: Assignment[],
  original: Assignment,
  draft: AssignmentDraft,
  context: WriteContext,
): EditResult {
  const before = toDraft(original, getRepeat(assignments, original));
  const changes = getSharedChanges(before, draft);
  const edited = editAssignment(original, draft, context.now);
  const following = listFollowingOccurrences(assignments, original).map((occurrence) =>
    applySharedChanges(occurrence, changes, context),
  );

  if (!draft.repeat) {
    const { saved, removed } = removeOpenAfter(following, original.dueDate);
    return { saved: [{ ...edited, series: undefined }, ...saved], removed };
  }

  const { endDate, ...rule } = draft.repeat;
  if (!hasSamePattern(before, draft)) {
    const series = { id: original.series?.id ?? context.createId(), ...rule, startDate: draft.dueDate };
    const shiftDays = countDaysBetween(original.dueDate, draft.dueDate);
    // A plain move must not bring back an occurrence that was deleted, such as one in a holiday.
    const fillsGaps = wasRepeatEdited(before, draft);
    return moveOntoPattern({ ...edited, series }, following, { endDate, shiftDays, fillsGaps }, context);
  }
  if (endDate === before.repeat?.endDate) return { saved: [edited, ...following], removed: [] };

  const { saved, removed } = removeOpenAfter(following, endDate);
  const addedDates = listDatesAfter(following.at(-1) ?? edited, endDate);
  const added = addedDates.map((date) => createOccurrence(edited, date, context));
  return { saved: [edited, ...saved, ...added], removed };
}
