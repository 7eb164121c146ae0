import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** A tick circle. Children sit beside it and are part of the target. */
export function Checkbox({
  isChecked,
  children,
  ...props
}: TouchableProps & { isChecked: boolean }): ReactNode {
  const circleClass = isChecked ? 'border-accent bg-accent' : 'border-controlOutline';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      className="flex-row items-center gap-3 px-3"
      {...props}
    >
      <View className={`h-6 w-6 items-center justify-center rounded-full border-2 ${circleClass}`}>
        {isChecked && <Icon name="checkmark" size={16} tone="onAccent" />}
      </View>
      {children}
    </Touchable>
  );
}
