import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export function IconDisc({
  name,
  isHighlighted = false,
}: {
  name: IconName;
  isHighlighted?: boolean;
}): ReactNode {
  return (
    <View
      className={`h-16 w-16 items-center justify-center rounded-full ${isHighlighted ? 'bg-accent' : 'bg-raised'}`}
    >
      <Icon name={name} size={30} tone={isHighlighted ? 'onAccent' : 'accentInk'} />
    </View>
  );
}
