import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTables } from '@/formatting/descriptions';
import { useActions, usePlannerState } from '@/hooks/usePlanner';

import { Dialog } from '../ui/Dialog';

/** Says that this start loaded the last good copy. A toast would expire under the permission prompt. */
export function LoadedCopyDialog(): ReactNode {
  const { t } = useTranslation();
  const { dismissLoadedCopy } = useActions();
  const message = usePlannerState(({ loadedCopySavedAt, formatter, tables }) =>
    loadedCopySavedAt === null
      ? null
      : t('recovery.loadedCopyMessage', {
          date: formatter.formatMoment(loadedCopySavedAt),
          work: describeTables(tables),
        }),
  );
  if (message === null) return null;

  return (
    <Dialog
      title={t('recovery.loadedCopyTitle')}
      message={message}
      closeLabel={t('common.close')}
      onClose={dismissLoadedCopy}
    />
  );
}
