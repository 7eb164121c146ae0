import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormExit } from '@/hooks/useFormExit';

import { Dialog } from './Dialog';

/** Asks before a screen's unsaved changes are dropped. */
export function DiscardDialog({ exit }: { exit: FormExit }): ReactNode {
  const { t } = useTranslation();
  if (!exit.isConfirmingDiscard) return null;
  return (
    <Dialog
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      actions={[{ label: t('form.discard'), variant: 'danger', onPress: exit.confirmDiscard }]}
      closeLabel={t('form.keepEditing')}
      onClose={exit.cancelDiscard}
    />
  );
}
