import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { ignoreSecondTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'aria-label' | 'onPress'> {
  /** Required, so that no control can be written without an accessible name. */
  label: string;
  /** Handles every tap of a fast series, as a stepper does. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** The base of every control: a label, a role, a 44 dp target, pressed feedback and double-tap filtering. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const opacityClass = props.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      aria-label={label}
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${opacityClass} ${className}`}
      onPress={ignoreSecondTap(onPress, isRepeatable ? label : undefined)}
      // Without this handler, VoiceOver and Full Keyboard Access synthesise a touch.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      {...props}
    />
  );
}
