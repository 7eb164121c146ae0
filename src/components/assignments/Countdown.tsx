import type { ReactNode } from 'react';

import { getDueTimestamp } from '@/domain/assignments/due';
import { toDateString } from '@/domain/dates';
import type { Assignment } from '@/domain/schema';
import { usePlannerState } from '@/hooks/usePlanner';
import { describeCountdown } from '@/locales/descriptions';

import { Text, type Tone } from '../ui/Text';

function getUrgencyTone(assignment: Assignment, now: number): Tone {
  if (getDueTimestamp(assignment) < now) return 'danger';
  return assignment.dueDate === toDateString(now) ? 'warning' : 'muted';
}

/** Selects its own text from the clock, so it renders only when that text changes and its row does not. */
export function Countdown({ assignment }: { assignment: Assignment }): ReactNode {
  const text = usePlannerState((state) => describeCountdown(assignment, state.now));
  const tone = usePlannerState((state) => getUrgencyTone(assignment, state.now));
  return (
    <Text variant="caption" weight="semibold" tone={tone} className="text-right">
      {text}
    </Text>
  );
}
