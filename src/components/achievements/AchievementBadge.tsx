import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';

import type { AchievementKey } from '@/domain/achievements';
import { toWallClock } from '@/domain/dates';
import { useFormatter, useTable } from '@/hooks/usePlanner';
import { useTheme } from '@/hooks/useTheme';

import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { ACHIEVEMENT_ICONS } from './achievementIcons';

const MIN_BADGE_WIDTH = 138;

export function AchievementBadge({ achievementKey }: { achievementKey: AchievementKey }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const achievement = useTable('achievements').find(({ key }) => key === achievementKey);
  if (!achievement) return null;

  const { progress, target, unlockedAt } = achievement;
  const title = t(`achievements.${achievementKey}.title`);
  return (
    <View
      accessible
      className="shrink grow items-center gap-2 rounded-card border border-raised p-4"
      style={{ flexBasis: MIN_BADGE_WIDTH * fontScale }}
    >
      <IconDisc
        name={unlockedAt ? ACHIEVEMENT_ICONS[achievementKey] : 'lock-closed-outline'}
        isHighlighted={unlockedAt !== null}
      />
      <Text role="heading" weight="semibold" className="text-center">
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="grow text-center">
        {t(`achievements.${achievementKey}.description`)}
      </Text>
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={target}
        aria-valuenow={progress}
        className="w-full"
      >
        <ProgressBar
          progress={progress / target}
          width={null}
          animated={false}
          borderWidth={0}
          color={colors.accentInk}
          unfilledColor={colors.raised}
        />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        tone={unlockedAt ? 'success' : 'muted'}
        className="text-center"
      >
        {unlockedAt
          ? t('achievements.unlockedOn', { date: formatDate(toWallClock(unlockedAt).date, 'dayWithYear') })
          : t('achievements.progress', { progress, target })}
      </Text>
    </View>
  );
}
