import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDialog } from '@/components/backup/EraseDialog';
import { RestoreBackupTrigger } from '@/components/backup/RestoreBackupTrigger';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActions, useFormatter, usePlannerState } from '@/hooks/usePlanner';
import { describeTables } from '@/locales/descriptions';

export function RecoveryScreen({ problem }: { problem: 'damaged' | 'missing' | 'newerVersion' }): ReactNode {
  const { t } = useTranslation();
  const { restoreLastGoodCopy } = useActions();
  const { formatMoment } = useFormatter();
  const lastGoodCopy = usePlannerState((state) => state.lastGoodCopy);
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen>
      <EmptyState
        icon="help-buoy-outline"
        title={t(`recovery.${problem}.title`)}
        message={t(`recovery.${problem}.message`)}
      />
      {lastGoodCopy && (
        <Card isHighlighted className="gap-2">
          <Text role="heading" variant="heading">
            {t('recovery.copyTitle', { date: formatMoment(lastGoodCopy.savedAt) })}
          </Text>
          <Text variant="detail" tone="muted" className="mb-2">
            {describeTables(lastGoodCopy.tables)}
          </Text>
          <Button label={t('recovery.restoreCopy')} onPress={restoreLastGoodCopy} />
        </Card>
      )}
      {problem !== 'newerVersion' && (
        <>
          <RestoreBackupTrigger>
            {(pickFile) => <Button variant="secondary" label={t('backup.restore')} onPress={pickFile} />}
          </RestoreBackupTrigger>
          <Button variant="plainDanger" label={t('recovery.startAgain')} onPress={() => setIsErasing(true)} />
        </>
      )}
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </Screen>
  );
}
