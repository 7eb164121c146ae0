import type { AchievementKey } from '@/domain/achievements';

import type { IconName } from '../ui/Icon';

export const ACHIEVEMENT_ICONS: Record<AchievementKey, IconName> = {
  firstStep: 'footsteps',
  onTopOfIt: 'checkmark-done',
  earlyBird: 'sunny',
  marksman: 'ribbon',
  deepFocus: 'hourglass',
  focusMarathon: 'trophy',
  streak: 'flame',
};
