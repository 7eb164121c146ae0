import * as z from 'zod';

import { dateSchema, idSchema, subjectIdSchema, titleSchema } from './fields';

export const markSchema = z.object({
  id: idSchema,
  subjectId: subjectIdSchema,
  assignmentId: idSchema.nullable(),
  title: titleSchema,
  score: z.number().min(0, 'scoreRange'),
  maxScore: z.number().positive('maxScoreRange'),
  weight: z.number().positive('weightRange').max(100, 'weightRange'),
  date: dateSchema,
});

export type Mark = z.infer<typeof markSchema>;
