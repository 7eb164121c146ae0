import { useWatch } from 'react-hook-form';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { editAssignment } from '@/domain/assignments/editing';
import type { ForecastSource } from '@/domain/reminders/forecast';
import type { Assignment } from '@/domain/schema';
import { useNow } from '@/hooks/useClock';

const FIELD_NAMES = [
  'dueDate',
  'dueTime',
  'type',
  'priority',
  'steps',
  'reminderOffsets',
  'extraReminders',
] as const;

/** What decides the reminders of the surrounding form's assignment, as saving would leave it. */
export function useDraftReminderSource(original?: Assignment): ForecastSource {
  const now = useNow();
  const [dueDate, dueTime, type, priority, steps, reminderOffsets, extraReminders] = useWatch<
    AssignmentDraft,
    typeof FIELD_NAMES
  >({ name: FIELD_NAMES });
  const changes = { dueDate, dueTime, type, priority, steps, reminderOffsets, extraReminders };
  return original ? editAssignment(original, changes, new Date(now)) : changes;
}
