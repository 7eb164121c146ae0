import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EraseDialog } from '@/components/backup/EraseDialog';
import { RecoveryOffer } from '@/components/backup/RecoveryOffer';
import { RestoreBackupTrigger } from '@/components/backup/RestoreBackupTrigger';
import { ErrorDetails } from '@/components/shell/ErrorDetails';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useActions, usePlannerState } from '@/hooks/usePlanner';

export function RecoveryScreen({ problem }: { problem: 'damaged' | 'newerVersion' }): ReactNode {
  const { t } = useTranslation();
  const { retryLoad } = useActions();
  const recovery = usePlannerState((state) => state.recovery);
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen>
      <EmptyState
        icon="help-buoy-outline"
        title={t(`recovery.${problem}.title`)}
        message={t(`recovery.${problem}.message`)}
      >
        {problem === 'damaged' && <Button icon="refresh" label={t('crash.retry')} onPress={retryLoad} />}
      </EmptyState>
      {recovery && <RecoveryOffer recovery={recovery} />}
      {problem === 'damaged' && (
        <View className="gap-1">
          <RestoreBackupTrigger>
            {(pickFile) => <Button variant="plain" label={t('backup.restore')} onPress={pickFile} />}
          </RestoreBackupTrigger>
          <Button variant="plainDanger" label={t('recovery.startAgain')} onPress={() => setIsErasing(true)} />
          <ErrorDetails />
        </View>
      )}
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </Screen>
  );
}
