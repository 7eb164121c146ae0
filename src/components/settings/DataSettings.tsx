import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, useFormatter, usePlannerState } from '@/hooks/usePlanner';

import { EraseDialog } from '../backup/EraseDialog';
import { RestoreBackupTrigger } from '../backup/RestoreBackupTrigger';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Section } from '../ui/Section';
import { SettingRow } from '../ui/SettingRow';
import { Text } from '../ui/Text';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const { exportBackup } = useActions();
  const { formatMoment } = useFormatter();
  const { lastBackupSavedAt, lastExportAt } = usePlannerState((state) => state.device);
  const [isExporting, setIsExporting] = useState(false);
  const [isErasing, setIsErasing] = useState(false);

  const exportHistory = [
    lastBackupSavedAt && t('backup.lastSaved', { date: formatMoment(lastBackupSavedAt) }),
    lastExportAt && t('backup.lastShared', { date: formatMoment(lastExportAt) }),
  ];
  const exportChoices: SheetAction[] = [
    {
      label: t('backup.saveToDirectory'),
      detail: t('backup.saveToDirectoryHint'),
      icon: 'folder-outline',
      onPress: () => exportBackup('directory'),
    },
    {
      label: t('backup.share'),
      detail: t('backup.shareHint'),
      icon: 'share-outline',
      onPress: () => exportBackup('shareSheet'),
    },
  ];

  return (
    <Section title={t('settings.data')}>
      <Text variant="detail" tone="muted">
        {t('settings.dataNote')}
      </Text>
      <View>
        <SettingRow
          icon="share-outline"
          label={t('backup.export')}
          detail={exportHistory.filter(Boolean).join('\n') || t('backup.neverExported')}
          onPress={() => setIsExporting(true)}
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
      {isExporting && (
        <ActionSheet
          title={t('backup.export')}
          actions={exportChoices}
          onClose={() => setIsExporting(false)}
        />
      )}
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </Section>
  );
}
