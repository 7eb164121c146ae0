import type { ReactNode } from 'react';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  /** Shown in place of `icon`. */
  dotColor?: string;
  /** For use inside a card, which has its own outline. */
  isBorderless?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  valueText,
  icon,
  dotColor,
  isBorderless = false,
  onPress,
}: SelectButtonProps): ReactNode {
  const boxClass = isBorderless ? 'py-2' : 'rounded-field border border-controlOutline p-3';
  return (
    <Touchable
      label={`${label}: ${valueText}`}
      onPress={onPress}
      className={`shrink grow flex-row items-center gap-2 ${boxClass}`}
    >
      {dotColor ? <ColorDot color={dotColor} size={20} /> : <Icon name={icon} size={20} tone="accentInk" />}
      <Text numberOfLines={2} className="shrink">
        {valueText}
      </Text>
      {isBorderless && <Icon name="chevron-down" size={16} tone="muted" />}
    </Touchable>
  );
}
