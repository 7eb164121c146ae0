import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_HOMEWORK_TIME } from '@/domain/schema';
import { useActions, usePlannerState, useServices, useTable } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';

import { HomeworkTimeRow } from '../reminders/HomeworkTimeRow';
import { OffsetChips } from '../reminders/OffsetChips';
import { DateTimeButton } from '../ui/DateTimeButton';
import { Field } from '../ui/Field';
import { Section } from '../ui/Section';
import { SettingRow } from '../ui/SettingRow';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { updateSettings, requestPermission, sendTestReminder } = useActions();
  const settings = useTable('settings');
  const isOff = useReminderProblem() === 'off';
  const devicePermission = usePlannerState((state) => state.permissions?.reminders ?? 'undetermined');
  const permission = isOff ? 'denied' : devicePermission;

  return (
    <Section title={t('reminders.title')}>
      <SwitchRow
        label={t('homeworkTime.summary')}
        detail={t('homeworkTime.summaryHint')}
        value={settings.homeworkTime !== null}
        onChange={(isOn) => updateSettings({ homeworkTime: isOn ? DEFAULT_HOMEWORK_TIME : null })}
      />
      <HomeworkTimeRow />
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
