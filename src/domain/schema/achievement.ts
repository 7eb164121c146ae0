import * as z from 'zod';

import { idSchema, instantSchema } from './fields';

export const achievementSchema = z.object({
  key: idSchema,
  title: z.string(),
  description: z.string(),
  target: z.int().positive(),
  progress: z.int().min(0),
  unlockedAt: instantSchema.nullable(),
  /** What deleted rows had contributed to `progress`. */
  retainedCredits: z.array(z.int()).optional(),
});

export type Achievement = z.infer<typeof achievementSchema>;
