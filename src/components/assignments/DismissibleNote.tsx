import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DismissibleNoteProps {
  icon: IconName;
  text: string;
  numberOfLines?: number;
  dismissLabel: string;
  onDismiss: () => void;
}

export function DismissibleNote({
  icon,
  text,
  numberOfLines,
  dismissLabel,
  onDismiss,
}: DismissibleNoteProps): ReactNode {
  return (
    <View className="mt-1 flex-row items-center rounded-field bg-raised pl-3">
      <Icon name={icon} size={18} tone="accentInk" />
      <Text variant="caption" numberOfLines={numberOfLines} className="my-1 ml-2.5 flex-1">
        {text}
      </Text>
      <IconButton variant="plain" icon="close" label={dismissLabel} onPress={onDismiss} />
    </View>
  );
}
