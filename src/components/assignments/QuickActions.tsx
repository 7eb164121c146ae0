import type { ReactNode } from 'react';

import { getLatestDate } from '@/domain/dates';
import { findById } from '@/domain/tables';
import { useToday } from '@/hooks/useClock';
import { useActions, usePlannerState } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { DateTimeTrigger } from '../ui/DateTimeTrigger';
import { MoveSheet } from './MoveSheet';
import { QuickActionsSheet } from './QuickActionsSheet';

export interface QuickActionsTarget {
  assignmentId: string;
  sheet: 'actions' | 'move' | null;
}

interface QuickActionsProps extends QuickActionsTarget {
  onSheetChange: (sheet: QuickActionsTarget['sheet']) => void;
}

/** Stays mounted with no sheet, because the date picker opens after the sheets have closed. */
export function QuickActions({ assignmentId, sheet, onSheetChange }: QuickActionsProps): ReactNode {
  const { moveAssignments } = useActions();
  const today = useToday();
  const assignment = usePlannerState(({ tables }) => findById(tables.assignments, assignmentId));
  if (!assignment) return null;

  const closeSheet = (): void => onSheetChange(null);
  const moveAssignment = (dueDate: string): boolean => moveAssignments([assignmentId], dueDate);

  return (
    <>
      {sheet === 'actions' && (
        <QuickActionsSheet
          assignment={assignment}
          onMove={() => onSheetChange('move')}
          onClose={closeSheet}
        />
      )}
      <DateTimeTrigger
        label={t('assignments.pickDay')}
        mode="date"
        value={getLatestDate(assignment.dueDate, today)}
        onChange={moveAssignment}
      >
        {(openPicker) =>
          sheet === 'move' && (
            <MoveSheet
              assignment={assignment}
              onMove={moveAssignment}
              onPickDay={openPicker}
              onClose={closeSheet}
            />
          )
        }
      </DateTimeTrigger>
    </>
  );
}
