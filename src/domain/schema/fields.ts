import * as z from 'zod';

export const MAX_TITLE_LENGTH = 100;
const MAX_OFFSET_MINUTES = 366 * 24 * 60;

// Custom error messages are keys under `validation` in the locale file.
export const idSchema = z.string().min(1);
export const instantSchema = z.iso.datetime({ offset: true });
export const timeSchema = z.iso.time({ precision: -1 });
export const offsetsSchema = z.array(z.int().min(0).max(MAX_OFFSET_MINUTES));
export const titleSchema = z.string().trim().min(1, 'titleRequired').max(MAX_TITLE_LENGTH, 'titleTooLong');

// Years run from 1000 to 8999: `Date` maps the first century to 19xx, and calendars use 9999 for "never".
export const dateSchema = z.iso.date('dateInvalid').regex(/^[1-8]/, 'dateInvalid');
export const timerMinutesSchema = z.int('minutesRange').min(1, 'minutesRange').max(180, 'minutesRange');

export const subjectIdSchema = z.string().min(1, 'subjectRequired');
