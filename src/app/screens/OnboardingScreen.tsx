import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestoreBackupTrigger } from '@/components/backup/RestoreBackupTrigger';
import { HomeworkTimeRow } from '@/components/reminders/HomeworkTimeRow';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ToastExclusion } from '@/components/ui/ToastExclusion';
import { useActions } from '@/hooks/usePlanner';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings, setNavigationRequest } = useActions();
  const finishOnboarding = (): void => updateSettings({ onboardingDone: true });

  function addFirstSubject(): void {
    setNavigationRequest({ target: 'newSubject' });
    finishOnboarding();
  }

  return (
    <Screen>
      <View className="grow items-center justify-center gap-3 px-4 py-6">
        <Logo />
        <Text role="heading" variant="title" className="mt-3 text-center">
          {t('onboarding.title')}
        </Text>
        <Text className="text-center">{t('onboarding.message')}</Text>
        <Text variant="detail" tone="muted" className="text-center">
          {t('onboarding.privacy')}
        </Text>
      </View>
      <HomeworkTimeRow />
      <ThemePicker />
      <ToastExclusion className="gap-4">
        <Button label={t('onboarding.addSubject')} onPress={addFirstSubject} />
        <View className="flex-row flex-wrap justify-between">
          <RestoreBackupTrigger>
            {(pickFile) => <Button variant="plain" label={t('backup.restore')} onPress={pickFile} />}
          </RestoreBackupTrigger>
          <Button variant="plain" label={t('onboarding.skip')} onPress={finishOnboarding} />
        </View>
      </ToastExclusion>
    </Screen>
  );
}
