export type InputErrorCode =
  | 'tooLarge'
  | 'emptyFile'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidField'
  | 'duplicateValue'
  | 'missingSubject'
  | 'missingAssignment'
  | 'notCalendar'
  | 'zipArchive'
  | 'webPage'
  | 'truncatedCalendar'
  | 'malformedCalendar'
  | 'unknownTimeZone';

/** A file or stored document that cannot be used. `code` selects the message that the student sees. */
export class InputError extends Error {
  constructor(
    readonly code: InputErrorCode,
    readonly detail: string = '',
  ) {
    super(`Invalid input: code=${code} detail=${detail}`);
  }
}

/** Rejects a file that is empty or was not saved as UTF-8. Trimming also removes a byte-order mark. */
export function requireText(text: string): string {
  const trimmed = text.trim();
  if (trimmed === '') throw new InputError('emptyFile');
  if (trimmed.startsWith('PK\u0003\u0004')) throw new InputError('zipArchive');
  if (trimmed.includes('\u0000')) throw new InputError('invalidEncoding');
  return trimmed;
}
