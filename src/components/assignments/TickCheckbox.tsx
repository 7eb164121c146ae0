import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/domain/schema';
import { useActions } from '@/hooks/usePlanner';

import { Checkbox } from '../ui/Checkbox';
import { playHapticFeedback } from '../ui/haptics';

/** Shows the new state at once, while the list is still regrouping and passes the old row. */
export function TickCheckbox({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { toggleCompleted } = useActions();
  const [toggledRow, setToggledRow] = useState<Assignment | null>(null);
  const wasCompleted = assignment.status === 'completed';

  function handlePress(): void {
    setToggledRow(assignment);
    toggleCompleted(assignment.id);
    playHapticFeedback();
  }

  return (
    <Checkbox
      label={t('assignments.tick', { title: assignment.title })}
      isChecked={toggledRow === assignment ? !wasCompleted : wasCompleted}
      onPress={handlePress}
    />
  );
}
