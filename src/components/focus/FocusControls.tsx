import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FocusPhase } from '@/domain/focus/sessions';
import { useActions } from '@/hooks/usePlanner';

import { IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ToastExclusion } from '../ui/ToastExclusion';

interface Control {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function FocusControls({ phase, onStart }: { phase: FocusPhase; onStart: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pauseSession, resumeSession, stopSession, startBreak, skipBreak } = useActions();
  const stopControl: Control = { label: t('focus.stop'), icon: 'stop', onPress: stopSession };

  const controlsByPhase: Record<FocusPhase, Control[]> = {
    idle: [{ label: t('focus.start'), icon: 'play', onPress: onStart }],
    running: [{ label: t('focus.pause'), icon: 'pause', onPress: pauseSession }, stopControl],
    paused: [{ label: t('focus.resume'), icon: 'play', onPress: resumeSession }, stopControl],
    finished: [
      { label: t('focus.startBreak'), icon: 'cafe', onPress: startBreak },
      { label: t('focus.skipBreak'), icon: 'play-skip-forward', onPress: skipBreak },
    ],
    break: [{ label: t('focus.endBreak'), icon: 'stop', onPress: skipBreak }],
  };

  return (
    <ToastExclusion className="flex-row flex-wrap justify-center gap-8">
      {controlsByPhase[phase].map((control, index) => (
        // Keyed by position, so a screen reader stays on the button when Pause becomes Resume.
        <View key={index} className="items-center gap-2">
          <IconButton isLarge variant="glass" {...control} />
          <Text aria-hidden variant="detail" weight="semibold" tone="onAccent">
            {control.label}
          </Text>
        </View>
      ))}
    </ToastExclusion>
  );
}
