import type { ReactNode } from 'react';

import { AssignmentEditor } from '@/components/assignmentForm/AssignmentEditor';
import { useAssignmentForm } from '@/components/assignmentForm/useAssignmentForm';
import { findById } from '@/domain/tables';
import { usePlannerState } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

export function AssignmentEditScreen({ route: { params } }: ScreenProps<'AssignmentEdit'>): ReactNode {
  const original = usePlannerState((state) => findById(state.tables.assignments, params.assignmentId));
  const form = useAssignmentForm(original, params);
  return (
    <AssignmentEditor
      form={form}
      isDirty={form.formState.isDirty}
      original={original}
      isNew={!params.assignmentId}
    />
  );
}
