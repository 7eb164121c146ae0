import * as z from 'zod';

import { offsetsSchema, timerMinutesSchema, timeSchema } from './fields';
import { weekParitySchema } from './subject';

export const SCHEMA_VERSION = 2;
export const DEFAULT_HOMEWORK_TIME = '17:00';
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  defaultReminderTime: timeSchema,
  defaultOffsets: offsetsSchema,
  /** When the daily summary fires. Null turns it off. */
  homeworkTime: timeSchema.nullable(),
  onboardingDone: z.boolean(),
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** UIDs of the deadlines that earlier calendar imports offered, whether or not they were kept. */
  reviewedEventUids: z.array(z.string()).optional(),
  /** Which calendar weeks are week A. Absent unless the timetable has two weeks. */
  weekAParity: weekParitySchema.optional(),
  timerLengths: z.object({ focusMinutes: timerMinutesSchema, breakMinutes: timerMinutesSchema }).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TimerLengths = NonNullable<Settings['timerLengths']>;

export function createDefaultSettings(): Settings {
  return {
    theme: 'system',
    defaultReminderTime: '08:00',
    defaultOffsets: [60],
    homeworkTime: DEFAULT_HOMEWORK_TIME,
    onboardingDone: false,
    schemaVersion: SCHEMA_VERSION,
  };
}
