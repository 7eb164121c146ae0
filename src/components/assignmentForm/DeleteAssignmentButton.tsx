import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesScope } from '@/domain/assignments/series';

import { Button } from '../ui/Button';
import { Dialog, type DialogAction } from '../ui/Dialog';

interface DeleteAssignmentButtonProps {
  title: string;
  hasFollowing: boolean;
  onDelete: (scope: SeriesScope) => void;
}

export function DeleteAssignmentButton({
  title,
  hasFollowing,
  onDelete,
}: DeleteAssignmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const scopes: SeriesScope[] = hasFollowing ? ['single', 'following'] : ['single'];
  const actions = scopes.map((scope): DialogAction => ({
    label: t(hasFollowing ? `series.scope.${scope}` : 'common.delete'),
    variant: 'danger',
    onPress: () => onDelete(scope),
  }));

  return (
    <>
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('assignmentForm.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('assignmentForm.deleteTitle')}
          message={title}
          actions={actions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
