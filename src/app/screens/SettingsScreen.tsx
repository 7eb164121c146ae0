import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSettings } from '@/components/settings/DataSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/usePlanner';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.display')}>
        <ThemePicker />
        <SettingRow
          icon="ribbon-outline"
          label={t('settings.grading')}
          detail={t('settings.gradingPercent')}
        />
      </Section>
      <ReminderSettings />
      <DataSettings />
      <Text variant="caption" tone="muted" className="text-center">
        {t('settings.version', { version: system.appVersion })}
      </Text>
    </Screen>
  );
}
