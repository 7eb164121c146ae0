import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AchievementBadge } from '@/components/achievements/AchievementBadge';
import { Screen } from '@/components/ui/Screen';
import { ACHIEVEMENT_KEYS } from '@/domain/achievements';

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('achievements.title')}>
      <View className="flex-row flex-wrap gap-2">
        {ACHIEVEMENT_KEYS.map((key) => (
          <AchievementBadge key={key} achievementKey={key} />
        ))}
      </View>
    </Screen>
  );
}
