import { type AssignmentDraft, createDraft } from '../assignments/draft';
import { getDefaultType } from '../assignments/inferType';
import { getDefaultEndDate } from '../assignments/recurrence';
import type { WallClock } from '../dates';
import { MAX_TITLE_LENGTH } from '../schema';
import { collapseWhitespace, truncateText } from '../text';
import {
  parseQuickAdd,
  type QuickAddField,
  type QuickAddOptions,
  type QuickAddResult,
} from './parseQuickAdd';

export type ChoiceKind = 'reject' | 'acceptSuggestion' | 'useAlternative';

/** A tap on a chip. It applies only while the field is still read from `source`. */
interface Choice {
  field: QuickAddField;
  kind: ChoiceKind;
  source: string;
}

/** The line in the quick add bar, and what the student has tapped since starting it. */
export interface QuickAddEntry {
  text: string;
  /** "Tomorrow" counts from the last keystroke, so the chips and the saved date cannot differ. */
  typedAt: Date;
  choices: Choice[];
  /** What the student chose when asked. The text takes precedence. */
  answers: { subjectId?: string; dueDate?: string };
  extraReminders: WallClock[];
}

type EntryContext = Pick<QuickAddOptions, 'subjects' | 'dayFirst' | 'defaultSubjectId'>;

export function createEntry(text: string, typedAt: Date): QuickAddEntry {
  return { text, typedAt, choices: [], answers: {}, extraReminders: [] };
}

/** Replaces the field's earlier choice and answer. Choosing the alternative again returns to the first reading. */
export function applyChoice(entry: QuickAddEntry, choice: Choice): QuickAddEntry {
  const previous = entry.choices.find(({ field }) => field === choice.field);
  const otherChoices = entry.choices.filter(({ field }) => field !== choice.field);
  const isReverted =
    choice.kind === 'useAlternative' && previous?.kind === choice.kind && previous.source === choice.source;
  return {
    ...entry,
    choices: isReverted ? otherChoices : [...otherChoices, choice],
    answers: { ...entry.answers, [choice.field]: undefined },
  };
}

export function applyAnswer(
  entry: QuickAddEntry,
  field: 'subjectId' | 'dueDate',
  value: string,
): QuickAddEntry {
  // An answer submits the line, so it must not bring in an implied next lesson that no chip has shown.
  const impliedLessonRejection: Choice = { field: 'dueDate', kind: 'reject', source: '' };
  return {
    ...entry,
    choices: [...entry.choices, impliedLessonRejection],
    answers: { ...entry.answers, [field]: value },
  };
}

/** What the chips show and what submitting saves. Null while the line is blank. */
export function interpretEntry(entry: QuickAddEntry, context: EntryContext): QuickAddResult | null {
  const { text, typedAt, answers } = entry;
  if (text.trim() === '') return null;
  const options = {
    ...context,
    now: typedAt,
    defaultSubjectId: answers.subjectId ?? context.defaultSubjectId,
  };
  const parsed = parseQuickAdd(text, options);
  const choices = entry.choices.filter(({ field, source }) => parsed.sources[field] === source);
  const listFields = (kind: ChoiceKind): QuickAddField[] =>
    choices.filter((choice) => choice.kind === kind).map(({ field }) => field);

  const rejectedFields = listFields('reject');
  const result =
    choices.length === 0
      ? parsed
      : parseQuickAdd(text, {
          ...options,
          defaultSubjectId: rejectedFields.includes('subjectId')
            ? answers.subjectId
            : options.defaultSubjectId,
          rejectedFields,
          acceptedFields: listFields('acceptSuggestion'),
        });
  const { dueDate, dueTime, alternativeDate, alternativeTime } = result;
  const swappedFields = listFields('useAlternative');
  return {
    ...result,
    dueDate: dueDate ?? answers.dueDate ?? null,
    ...(swappedFields.includes('dueDate') &&
      alternativeDate && { dueDate: alternativeDate, alternativeDate: dueDate }),
    ...(swappedFields.includes('dueTime') &&
      alternativeTime && { dueTime: alternativeTime, alternativeTime: dueTime }),
  };
}

/** Null without a due date. A title that is too long is shortened, and the whole line becomes the notes. */
export function createEntryDraft(
  entry: QuickAddEntry,
  result: QuickAddResult,
  reminderOffsets: number[],
): AssignmentDraft | null {
  const { title, subjectId, dueDate, dueTime, type, priority, repeat } = result;
  if (dueDate === null) return null;
  const defaults = createDraft({ subjectId: subjectId ?? '', dueDate, reminderOffsets });
  return {
    ...defaults,
    title: truncateText(title, MAX_TITLE_LENGTH),
    notes: title.length > MAX_TITLE_LENGTH ? collapseWhitespace(entry.text) : defaults.notes,
    dueTime,
    type: type ?? getDefaultType(title),
    priority: priority ?? defaults.priority,
    extraReminders: entry.extraReminders,
    repeat: repeat && { ...repeat, endDate: repeat.endDate ?? getDefaultEndDate(dueDate) },
  };
}
