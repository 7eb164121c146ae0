import type { ReactNode } from 'react';

import type { Assignment } from '@/domain/schema';
import { useActions, usePlannerState } from '@/hooks/usePlanner';
import { getActiveTickHold } from '@/store/tickHold';

import { Checkbox } from '../ui/Checkbox';
import { playHapticFeedback } from '../ui/haptics';

/** The only part of a list that renders on a tick. Its row keeps the earlier status until the hold ends. */
export function TickCheckbox({ assignment, label }: { assignment: Assignment; label: string }): ReactNode {
  const { tickAssignment } = useActions();
  const isToggled = usePlannerState(
    (state) => getActiveTickHold(state)?.toggledIds.includes(assignment.id) ?? false,
  );
  const wasCompleted = assignment.status === 'completed';

  function handlePress(): void {
    tickAssignment(assignment.id);
    playHapticFeedback();
  }

  return (
    <Checkbox label={label} isChecked={isToggled ? !wasCompleted : wasCompleted} onPress={handlePress} />
  );
}
