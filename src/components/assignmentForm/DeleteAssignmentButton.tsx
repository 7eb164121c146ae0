import { type ReactNode, useState } from 'react';

import { listOpenFollowingOccurrences, SERIES_SCOPES, type SeriesScope } from '@/domain/assignments/series';
import type { Assignment } from '@/domain/schema';
import { findById } from '@/domain/tables';
import { describeLostOverrides } from '@/formatting/repeatDescriptions';
import { useFormatter, useTable } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { OverrideWarning } from './repeat/OverrideWarning';

interface DeleteProps {
  assignment: Assignment;
  onDelete: (scope: SeriesScope) => void;
}

function DeleteDialog({ assignment, onDelete, onClose }: DeleteProps & { onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const series = findById(useTable('series'), assignment.seriesId);
  const following = listOpenFollowingOccurrences(useTable('assignments'), assignment);

  if (!series || following.length === 0)
    return (
      <Dialog
        title={t('assignmentForm.deleteTitle')}
        message={assignment.title}
        actions={[{ label: t('common.delete'), variant: 'danger', onPress: () => onDelete('single') }]}
        onClose={onClose}
      />
    );
  return (
    <Dialog
      title={t('series.deleteQuestion')}
      message={t('series.deleteHint', { title: assignment.title, count: following.length })}
      actions={SERIES_SCOPES.map((scope) => ({
        label: t(`series.scope.${scope}`),
        variant: 'danger',
        onPress: () => onDelete(scope),
      }))}
      onClose={onClose}
    >
      <OverrideWarning
        heading={t('series.lostWithFollowing')}
        lines={describeLostOverrides(following, series, formatter)}
      />
    </Dialog>
  );
}

export function DeleteAssignmentButton(props: DeleteProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('assignmentForm.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDialog {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
