import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, useFormatter, usePlannerState } from '@/hooks/usePlanner';

import { EraseDialog } from '../backup/EraseDialog';
import { RestoreBackupTrigger } from '../backup/RestoreBackupTrigger';
import { Section } from '../ui/Section';
import { SettingRow } from '../ui/SettingRow';
import { Text } from '../ui/Text';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const { exportBackup } = useActions();
  const { formatMoment } = useFormatter();
  const lastExportAt = usePlannerState((state) => state.device.lastExportAt);
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Section title={t('settings.data')}>
      <Text variant="detail" tone="muted">
        {t('settings.dataNote')}
      </Text>
      <View>
        <SettingRow
          icon="share-outline"
          label={t('backup.export')}
          detail={
            lastExportAt
              ? t('backup.lastExport', { date: formatMoment(lastExportAt) })
              : t('backup.neverExported')
          }
          onPress={exportBackup}
        />
        <RestoreBackupTrigger>
          {(pickFile) => <SettingRow icon="download-outline" label={t('backup.import')} onPress={pickFile} />}
        </RestoreBackupTrigger>
        <SettingRow
          isDestructive
          icon="trash-outline"
          label={t('erase.title')}
          onPress={() => setIsErasing(true)}
        />
      </View>
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </Section>
  );
}
