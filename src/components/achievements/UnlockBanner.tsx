import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AchievementKey } from '@/domain/achievements';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useServices } from '@/hooks/usePlanner';
import { FLOATING_SHADOW } from '@/theme/colors';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ACHIEVEMENT_ICONS } from './achievementIcons';
import { ParticleBurst } from './ParticleBurst';

const VISIBLE_DURATION_MS = 3000;

/** Celebrates one unlock, then dismisses itself. Touches pass through it. */
export function UnlockBanner({ achievementKey }: { achievementKey: AchievementKey }): ReactNode {
  const { t } = useTranslation();
  const { dismissUnlock } = useActions();
  const { clock } = useServices();
  const title = t(`achievements.${achievementKey}.title`);
  useAnnouncement(`${t('achievements.unlocked')}: ${title}`);
  useEffect(() => clock.setTimeout(dismissUnlock, VISIBLE_DURATION_MS), [clock, dismissUnlock]);

  return (
    <View
      role="status"
      pointerEvents="none"
      className="flex-row items-center gap-3 rounded-row border border-accentInk bg-page p-2"
      style={FLOATING_SHADOW}
    >
      <View aria-hidden className="items-center justify-center">
        <ParticleBurst />
        <View className="absolute h-10 w-10 items-center justify-center rounded-full bg-accent">
          <Icon name={ACHIEVEMENT_ICONS[achievementKey]} tone="onAccent" />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {t('achievements.unlocked')}
        </Text>
        <Text variant="heading">{title}</Text>
      </View>
    </View>
  );
}
