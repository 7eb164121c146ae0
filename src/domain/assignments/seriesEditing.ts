import { isJsonEqual } from '../collections';
import { countDaysBetween } from '../dates';
import type { Assignment, Series, Step, Tables, WriteContext } from '../schema';
import { findById, upsertRows } from '../tables';
import type { AssignmentDraft } from './draft';
import { editAssignment } from './editing';
import {
  createOccurrence,
  isOccurrence,
  listFollowingOccurrences,
  saveSeries,
  type SeriesScope,
  startSeries,
  toTemplate,
} from './series';
import { shiftSeries } from './seriesShift';
import { shiftStepDates } from './steps';

const SHARED_FIELDS = [
  'subjectId',
  'title',
  'type',
  'dueTime',
  'priority',
  'reminderOffsets',
  'notes',
] as const;

/** An edit of one occurrence that the following ones share. */
interface SharedEdit {
  series: Series;
  original: Assignment;
  changes: Partial<AssignmentDraft>;
}

/** Steps of different occurrences correspond by title. A ticked step is never removed. */
function applyStepChanges(steps: Step[], before: Step[], after: Step[], context: WriteContext): Step[] {
  const unmatched = [...before];
  const keptSteps = steps.flatMap((step) => {
    const index = unmatched.findIndex(({ title }) => title === step.title);
    const [previous] = index < 0 ? [] : unmatched.splice(index, 1);
    if (!previous) return step;
    const next = findById(after, previous.id);
    if (!next) return step.done ? step : [];
    return { ...step, title: next.title, date: step.date === previous.date ? next.date : step.date };
  });
  const addedSteps = after
    .filter(({ id, title }) => !findById(before, id) && !keptSteps.some((step) => step.title === title))
    .map((step) => ({ ...step, id: context.createId(), done: false }));
  return [...keptSteps, ...addedSteps];
}

function applySharedEdit(
  occurrence: Assignment,
  { series, original, changes }: SharedEdit,
  context: WriteContext,
): Assignment {
  const isOpen = occurrence.status === 'open';
  // An earlier edit may have changed the template from a later date on, so the original's value counts too.
  const inheritedFields = SHARED_FIELDS.filter(
    (field) =>
      field in changes &&
      (isOpen || field !== 'dueTime') &&
      [series, original].some((source) => isJsonEqual(occurrence[field], source[field])),
  );
  const sharedChanges: Partial<AssignmentDraft> = Object.fromEntries(
    inheritedFields.map((field) => [field, changes[field]]),
  );
  if (changes.steps && isOpen) {
    const dayCount = countDaysBetween(original.dueDate, occurrence.dueDate);
    const before = shiftStepDates(original.steps ?? [], dayCount);
    const after = shiftStepDates(
      changes.steps,
      countDaysBetween(changes.dueDate ?? original.dueDate, occurrence.dueDate),
    );
    sharedChanges.steps = applyStepChanges(occurrence.steps ?? [], before, after, context);
  }
  const hasChanges = Object.keys(sharedChanges).length > 0;
  return hasChanges ? editAssignment(occurrence, sharedChanges, context.now) : occurrence;
}

/** Whether the student has to choose between "This one" and "This and following". */
export function needsScope(
  assignments: Assignment[],
  original: Assignment,
  changes: Partial<AssignmentDraft>,
): boolean {
  const isShared = [...SHARED_FIELDS, 'dueDate', 'steps'].some((field) => field in changes);
  return isShared && listFollowingOccurrences(assignments, original).length > 0;
}

/** Saves the changed fields of a form. `changes.repeat` makes a single assignment the first of a new series. */
export function applyEdit(
  tables: Tables,
  original: Assignment,
  changes: Partial<AssignmentDraft>,
  scope: SeriesScope,
  context: WriteContext,
): Tables {
  const series = findById(tables.series, original.seriesId);
  if (scope === 'single' || !series || !isOccurrence(original)) {
    const edited = editAssignment(original, changes, context.now);
    if (changes.repeat && !series) return startSeries(tables, edited, changes.repeat, context);
    return { ...tables, assignments: upsertRows(tables.assignments, [edited]) };
  }

  const edit = { series, original, changes };
  const templateOccurrence = createOccurrence(series, original.dueDate, context);
  const editedSeries = { ...series, ...toTemplate(applySharedEdit(templateOccurrence, edit, context)) };
  const following = listFollowingOccurrences(tables.assignments, original).map((occurrence) =>
    applySharedEdit(occurrence, edit, context),
  );
  const shared = saveSeries(tables, editedSeries, following);
  const shifted = changes.dueDate
    ? shiftSeries(shared, editedSeries, original, changes.dueDate, context.now)
    : shared;
  return applyEdit(
    shifted,
    findById(shifted.assignments, original.id) ?? original,
    changes,
    'single',
    context,
  );
}
