import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTables } from '@/formatting/descriptions';
import { useActions, useFormatter } from '@/hooks/usePlanner';
import type { Recovery } from '@/store/state';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { ToastExclusion } from '../ui/ToastExclusion';

/** What can be recovered from a damaged store, and the confirmation of what cannot. */
export function RecoveryOffer({ recovery: { tables, copySavedAt } }: { recovery: Recovery }): ReactNode {
  const { t } = useTranslation();
  const { acceptRecovery } = useActions();
  const { formatMoment } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const date = copySavedAt === null ? null : formatMoment(copySavedAt);

  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('recovery.offerTitle')}
      </Text>
      <Text variant="detail" tone="muted">
        {date ? t('recovery.offerWithCopy', { date }) : t('recovery.offerWithoutCopy')}
      </Text>
      <Text variant="detail" weight="semibold" className="mb-2">
        {describeTables(tables)}
      </Text>
      <ToastExclusion>
        <Button variant="secondary" label={t('recovery.accept')} onPress={() => setIsConfirming(true)} />
      </ToastExclusion>
      {isConfirming && (
        <Dialog
          title={t('recovery.confirmTitle')}
          message={date ? t('recovery.confirmWithCopy', { date }) : t('recovery.confirmWithoutCopy')}
          actions={[{ label: t('recovery.confirm'), onPress: acceptRecovery }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
