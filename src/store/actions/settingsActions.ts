import { toInstant } from '@/domain/dates';
import type { Settings } from '@/domain/schema';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';
import type { ReminderSync } from '../reminders/reminderSync';

const TEST_REMINDER_DELAY_MS = 5000;

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): void;
  requestPermission(): Promise<void>;
  sendTestReminder(): Promise<void>;
}

export function createSettingsActions(
  context: StoreContext,
  { requestPermission }: ReminderSync,
): SettingsActions {
  return {
    updateSettings: (changes) =>
      context.updateTables(({ settings }) => ({ settings: { ...settings, ...changes } })),

    requestPermission,

    async sendTestReminder() {
      // The prompt comes first because answering it can take longer than the delay.
      await requestPermission();
      if (context.store.getState().permission !== 'granted')
        return context.showNotice(t('notice.testReminderBlocked'));
      context.updateDevice({
        testReminderAt: toInstant(context.services.clock.now().getTime() + TEST_REMINDER_DELAY_MS),
      });
      context.showNotice(t('notice.testReminderSent'));
    },
  };
}
