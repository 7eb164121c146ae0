import type { ReactNode } from 'react';

import { AddSubjectsForm } from '@/components/subjects/AddSubjectsForm';
import { EditSubjectForm } from '@/components/subjects/EditSubjectForm';

import type { ScreenProps } from '../navigation/routes';

export function SubjectEditScreen({ route: { params } }: ScreenProps<'SubjectEdit'>): ReactNode {
  return params.subjectId ? <EditSubjectForm subjectId={params.subjectId} /> : <AddSubjectsForm />;
}
