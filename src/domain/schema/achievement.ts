import * as z from 'zod';

import { idSchema, instantSchema } from './fields';

export const achievementSchema = z.object({
  key: idSchema,
  title: z.string(),
  description: z.string(),
  target: z.int().positive(),
  progress: z.int().min(0),
  unlockedAt: instantSchema.nullable(),
});

export type Achievement = z.infer<typeof achievementSchema>;
