import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, usePlannerState, useServices, useTable } from '@/hooks/usePlanner';

import { OffsetChips } from '../reminders/OffsetChips';
import { DateTimeButton } from '../ui/DateTimeButton';
import { Field } from '../ui/Field';
import { Section } from '../ui/Section';
import { SettingRow } from '../ui/SettingRow';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { updateSettings, requestPermission, sendTestReminder } = useActions();
  const settings = useTable('settings');
  // Android can still prompt after one refusal, but to the student that is "off".
  const permission = usePlannerState((state) =>
    state.permission === 'undetermined' && state.device.hasRequestedPermission
      ? 'denied'
      : (state.permission ?? 'undetermined'),
  );

  return (
    <Section title={t('reminders.title')}>
      <Field label={t('settings.defaultTime')} hint={t('settings.defaultTimeHint')}>
        <DateTimeButton
          mode="time"
          label={t('settings.defaultTime')}
          value={settings.defaultReminderTime}
          onChange={(defaultReminderTime) => updateSettings({ defaultReminderTime })}
        />
      </Field>
      <Field label={t('settings.defaultOffsets')}>
        <OffsetChips
          offsets={settings.defaultOffsets}
          onChange={(defaultOffsets) => updateSettings({ defaultOffsets })}
        />
      </Field>
      <View>
        <SettingRow
          icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
          label={t('permission.title')}
          detail={t(`permission.${permission}`)}
          onPress={permission === 'undetermined' ? requestPermission : system.openSettings}
        />
        <SettingRow
          icon="list-outline"
          label={t('upcoming.title')}
          onPress={() => navigation.navigate('UpcomingReminders')}
        />
        <SettingRow icon="paper-plane-outline" label={t('settings.sendTest')} onPress={sendTestReminder} />
      </View>
    </Section>
  );
}
