import type { ReactNode } from 'react';

import type { FormExit } from '@/hooks/useFormExit';
import { t } from '@/locales/i18n';

import { Dialog } from './Dialog';

/** Asks before a screen's unsaved changes are dropped. */
export function DiscardDialog({ exit }: { exit: FormExit }): ReactNode {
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
