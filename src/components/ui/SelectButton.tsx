import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({ label, valueText, icon, onPress }: SelectButtonProps): ReactNode {
  return (
    <Touchable
      label={`${label}: ${valueText}`}
      onPress={onPress}
      className="shrink grow flex-row items-center gap-2 rounded-field border border-controlOutline p-3"
    >
      <Icon name={icon} size={20} tone="accentInk" />
      <Text numberOfLines={2} className="shrink">
        {valueText}
      </Text>
    </Touchable>
  );
}
