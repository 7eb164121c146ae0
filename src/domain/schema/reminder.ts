import * as z from 'zod';

import { idSchema, instantSchema } from './fields';

export const reminderSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  fireAt: instantSchema,
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
});

export type Reminder = z.infer<typeof reminderSchema>;
