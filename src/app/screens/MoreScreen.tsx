import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SettingRow } from '@/components/ui/SettingRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <Section title={t('more.studies')}>
        <View className="-mt-2">
          <SettingRow
            icon="library-outline"
            label={t('subjects.title')}
            onPress={() => navigation.navigate('Subjects')}
          />
          <SettingRow
            icon="school-outline"
            label={t('calendarImport.link')}
            onPress={() => navigation.navigate('CalendarImport')}
          />
          <SettingRow
            icon="clipboard-outline"
            label={t('pasteList.title')}
            onPress={() => navigation.navigate('PasteList')}
          />
          <SettingRow
            icon="trophy-outline"
            label={t('achievements.title')}
            onPress={() => navigation.navigate('Achievements')}
          />
          <SettingRow
            icon="bulb-outline"
            label={t('tips.title')}
            onPress={() => navigation.navigate('Tips')}
          />
        </View>
      </Section>
      <Section title={t('more.app')}>
        <View className="-mt-2">
          <SettingRow
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <SettingRow
            icon="shield-checkmark-outline"
            label={t('more.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </Section>
    </Screen>
  );
}
