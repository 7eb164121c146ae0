import { truncateText } from './text';

const MAX_QUOTED_LENGTH = 40;

type InputErrorCode =
  | 'tooLarge'
  | 'emptyFile'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidField'
  | 'duplicateValue'
  | 'missingReference'
  | 'noDates'
  | 'listTooLong'
  | 'notCalendar'
  | 'zipArchive'
  | 'webPage'
  | 'truncatedCalendar'
  | 'malformedCalendar'
  | 'invalidEventDate'
  | 'invalidRepeat'
  | 'tooManyRepeats'
  | 'tooManyEvents'
  | 'tooManyCourses'
  | 'unknownTimeZone';

/** A file or stored document that cannot be used. `code` selects the message that the student sees. */
export class InputError extends Error {
  constructor(
    readonly code: InputErrorCode,
    readonly detail: string = '',
    /** Narrows `code`: the validation message key, or the name of the referenced table. */
    readonly variant?: string,
  ) {
    super(`Invalid input: code=${code} detail=${detail}`);
  }
}

/** For example `assignments › 3 › dueDate: "2027-02-31"`. Rows count from 1. */
export function describeLocation(path: PropertyKey[], value: unknown): string {
  const location = path
    .map((segment) => (typeof segment === 'number' ? segment + 1 : String(segment)))
    .join(' › ');
  return value === undefined
    ? location
    : `${location}: ${truncateText(JSON.stringify(value), MAX_QUOTED_LENGTH)}`;
}

/** Rejects a file that is empty or was not saved as UTF-8. Trimming also removes a byte-order mark. */
export function requireText(text: string): string {
  const trimmed = text.trim();
  if (trimmed === '') throw new InputError('emptyFile');
  if (trimmed.startsWith('PK\u0003\u0004')) throw new InputError('zipArchive');
  if (trimmed.includes('\u0000')) throw new InputError('invalidEncoding');
  return trimmed;
}
