import * as z from 'zod';

import { dateSchema, idSchema } from './fields';

export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;

export const seriesSchema = z.object({
  id: idSchema,
  frequency: z.enum(FREQUENCIES),
  /** 0 is Sunday. Ignored when `frequency` is monthly. */
  weekdays: z.array(z.int().min(0).max(6)),
  startDate: dateSchema,
});

export type Series = z.infer<typeof seriesSchema>;
