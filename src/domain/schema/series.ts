import * as z from 'zod';

import { assignmentSchema } from './assignment';
import { dateSchema, idSchema, titleSchema } from './fields';

export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;

export const recurrenceRuleSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  /** 0 is Sunday. Ignored when `frequency` is monthly. */
  weekdays: z.array(z.int().min(0).max(6)),
  /** When this rule took effect. It sets the day of a monthly rule and the weeks of a fortnightly one. */
  startDate: dateSchema,
});

/** What a new occurrence starts with. */
const templateSchema = assignmentSchema
  .pick({
    subjectId: true,
    title: true,
    type: true,
    dueTime: true,
    priority: true,
    reminderOffsets: true,
    notes: true,
  })
  .extend({ steps: z.array(z.object({ title: titleSchema, daysBeforeDue: z.int().min(0).optional() })) });

export const seriesSchema = z.object({
  id: idSchema,
  ...recurrenceRuleSchema.shape,
  endDate: dateSchema,
  ...templateSchema.shape,
  /** The rule dates of deleted occurrences, as iCalendar's EXDATE. */
  skippedDates: z.array(dateSchema),
});

export type RecurrenceRule = z.infer<typeof recurrenceRuleSchema>;
export type SeriesTemplate = z.infer<typeof templateSchema>;
export type Series = z.infer<typeof seriesSchema>;
