import type { ReactNode } from 'react';

import { getDueTimestamp } from '@/domain/assignments/due';
import { toDateString } from '@/domain/dates';
import type { Assignment } from '@/domain/schema';
import { describeCountdown } from '@/formatting/descriptions';
import { useCurrentMinute } from '@/hooks/useClock';

import { Text, type Tone } from '../ui/Text';

function getUrgencyTone(assignment: Assignment, now: number): Tone {
  if (getDueTimestamp(assignment) < now) return 'danger';
  return assignment.dueDate === toDateString(now) ? 'warning' : 'muted';
}

/** Reads the clock itself, so that its row does not render every minute. */
export function Countdown({ assignment }: { assignment: Assignment }): ReactNode {
  const now = useCurrentMinute();
  return (
    <Text variant="caption" weight="semibold" tone={getUrgencyTone(assignment, now)}>
      {describeCountdown(assignment, now)}
    </Text>
  );
}
