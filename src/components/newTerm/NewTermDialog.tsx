import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  groupOpenWork,
  listSubjectsWithOutcome,
  type NewTermDraft,
  WORK_GROUPS,
  type WorkGroup,
  type WorkOutcome,
  type WorkOutcomes,
} from '@/domain/newTerm';
import { collectIds } from '@/domain/tables';
import { usePlanner } from '@/hooks/usePlanner';

import { Dialog } from '../ui/Dialog';
import { WorkOutcomeField } from './WorkOutcomeField';

interface NewTermDialogProps {
  draft: NewTermDraft;
  onConfirm: (workOutcomes: WorkOutcomes) => void;
  onClose: () => void;
}

/** Summarises the draft, and asks what happens to the open work of the term that ends. */
export function NewTermDialog({ draft, onConfirm, onClose }: NewTermDialogProps): ReactNode {
  const { t } = useTranslation();
  // A snapshot, so that work which becomes overdue meanwhile stays in the group that was shown.
  const [{ tables, now }] = useState(usePlanner().store.getState);
  const endedSubjects = listSubjectsWithOutcome(tables.subjects, draft, 'restart', 'end');
  const restartedIds = collectIds(listSubjectsWithOutcome(tables.subjects, draft, 'restart'));
  const openWork = groupOpenWork(tables, draft, now);
  const countMovable = (group: WorkGroup): number =>
    openWork[group].filter(({ subjectId }) => restartedIds.has(subjectId)).length;
  const [outcomes, setOutcomes] = useState<Record<WorkGroup, WorkOutcome>>({
    overdue: 'complete',
    upcoming: countMovable('upcoming') > 0 ? 'move' : 'keep',
    continuedOverdue: 'keep',
  });

  function confirmOutcomes(): void {
    onConfirm(
      new Map(WORK_GROUPS.flatMap((group) => openWork[group].map(({ id }) => [id, outcomes[group]]))),
    );
  }

  const summary: string[] = [
    t('newTerm.archiveSummary', { count: endedSubjects.length, label: draft.termLabel }),
  ];
  if (restartedIds.size > 0) summary.push(t('newTerm.restartSummary', { count: restartedIds.size }));

  return (
    <Dialog
      title={t('newTerm.confirmTitle')}
      message={summary.join(' ')}
      actions={[{ label: t('newTerm.confirm'), onPress: confirmOutcomes }]}
      onClose={onClose}
    >
      {WORK_GROUPS.filter((group) => openWork[group].length > 0).map((group) => (
        <WorkOutcomeField
          key={group}
          group={group}
          count={openWork[group].length}
          movableCount={countMovable(group)}
          value={outcomes[group]}
          onChange={(outcome) => setOutcomes((current) => ({ ...current, [group]: outcome }))}
        />
      ))}
    </Dialog>
  );
}
