import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text, type Tone } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ValueRowProps {
  icon: IconName;
  label: string;
  valueText: string;
  valueTone?: Tone;
  onPress: () => void;
}

/** A value that does not fit beside its label wraps below it. */
export function ValueRow({ icon, label, valueText, valueTone = 'muted', onPress }: ValueRowProps): ReactNode {
  return (
    <Touchable
      label={`${label}: ${valueText}`}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-raised py-2.5"
    >
      <Icon name={icon} tone="accentInk" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>{label}</Text>
        <Text variant="detail" tone={valueTone}>
          {valueText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
