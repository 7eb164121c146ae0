import * as z from 'zod';

import { idSchema, instantSchema, timerMinutesSchema } from './fields';

export const sessionSchema = z.object({
  id: idSchema,
  subjectId: idSchema.nullable(),
  plannedMinutes: timerMinutesSchema,
  actualSeconds: z.int().min(0),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  state: z.enum(['running', 'paused', 'completed', 'abandoned']),
  /** Start of the current running interval, after a pause. `actualSeconds` holds the earlier intervals. */
  resumedAt: instantSchema.optional(),
  /** Length of the break on offer. Removed when the break is skipped or stopped. */
  breakMinutes: timerMinutesSchema.optional(),
  breakEndsAt: instantSchema.optional(),
});

export const backgroundSchema = z.object({
  id: idSchema,
  kind: z.enum(['builtin', 'photo']),
  ref: z.string().min(1),
  selected: z.boolean(),
});

export type FocusSession = z.infer<typeof sessionSchema>;
export type FocusBackground = z.infer<typeof backgroundSchema>;
