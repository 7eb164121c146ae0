import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subject } from '@/domain/schema';
import { describeSubject } from '@/formatting/describeSubject';
import { useTable } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import { ChipGroup } from '../ui/Chip';
import { Dialog, type DialogAction } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { SubjectRadioChips } from './SubjectRadioChips';

interface DeleteSubjectDialogProps {
  subject: Subject;
  /** `targetId` is the subject that takes over the items, or null to delete them. */
  onDelete: (targetId: string | null) => void;
  onClose: () => void;
}

export function DeleteSubjectDialog({ subject, onDelete, onClose }: DeleteSubjectDialogProps): ReactNode {
  const { t } = useTranslation();
  const [targetId, setTargetId] = useState<string | null>(null);
  const otherSubjects = useSubjects().filter(({ id }) => id !== subject.id);
  const assignmentCount = useTable('assignments').filter(({ subjectId }) => subjectId === subject.id).length;
  const markCount = useTable('marks').filter(({ subjectId }) => subjectId === subject.id).length;
  const hasItems = assignmentCount + markCount > 0;
  const canMove = hasItems && otherSubjects.length > 0;

  const counts = {
    assignments: t('count.assignments', { count: assignmentCount }),
    marks: t('count.marks', { count: markCount }),
  };
  const moveAction: DialogAction = {
    label: t('subjects.moveItems'),
    disabled: targetId === null,
    onPress: () => onDelete(targetId),
  };
  const deleteAction: DialogAction = {
    label: t(hasItems ? 'subjects.deleteItems' : 'common.delete'),
    variant: 'danger',
    onPress: () => onDelete(null),
  };

  return (
    <Dialog
      title={t('subjects.deleteTitle', { name: describeSubject(subject) })}
      message={hasItems ? t('subjects.deleteMessage', counts) : t('subjects.deleteEmptyMessage')}
      actions={canMove ? [moveAction, deleteAction] : [deleteAction]}
      onClose={onClose}
    >
      {canMove && (
        <Field label={t('subjects.moveTo')}>
          <ChipGroup role="radiogroup" aria-label={t('subjects.moveTo')}>
            <SubjectRadioChips subjects={otherSubjects} value={targetId} onChange={setTargetId} />
          </ChipGroup>
        </Field>
      )}
    </Dialog>
  );
}
