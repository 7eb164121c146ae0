import * as z from 'zod';

import { instantSchema } from './fields';

/** Facts about this installation. They are stored, but never part of a backup. */
export const deviceStateSchema = z.object({
  /** Android's transfer copies the store to another phone, where these facts do not hold. */
  installationId: z.string().optional(),
  hasRequestedPermission: z.boolean().optional(),
  /** When a backup last went to the share sheet, which does not report whether it was kept. */
  lastExportAt: instantSchema.optional(),
  /** When a backup was last written to a directory. */
  lastBackupSavedAt: instantSchema.optional(),
  isGestureHintDismissed: z.boolean().optional(),
  testReminderAt: instantSchema.optional(),
  handledResponseKeys: z.array(z.string()).optional(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
