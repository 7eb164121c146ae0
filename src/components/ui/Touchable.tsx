import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewStyle } from 'react-native';

import { ignoreSecondTap } from './doubleTap';

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export interface TouchableProps extends Omit<PressableProps, 'children' | 'aria-label' | 'onPress'> {
  /** Required, so that no control can be written without an accessible name. */
  label: string;
  /** Handles every tap of a fast series, as a stepper does. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  onPress: () => void;
  style?: ViewStyle;
  children?: ReactNode;
}

/** A control without `className` skips NativeWind's wrapper, which does not accept a style function. */
function getStyleProps({ className, style, disabled }: Partial<TouchableProps>): PressableProps {
  if (className !== undefined) {
    const opacityClass = disabled ? 'opacity-40' : 'opacity-100';
    return { className: `min-h-11 min-w-11 active:opacity-60 ${opacityClass} ${className}` };
  }
  return {
    cssInterop: false,
    style: ({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style],
  };
}

/** The base of every control: a label, a role, a 44 dp target, pressed feedback and double-tap filtering. */
export function Touchable({
  label,
  role = 'button',
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      role={role}
      onPress={ignoreSecondTap(onPress, isRepeatable ? label : undefined)}
      // Without this handler, VoiceOver and Full Keyboard Access synthesise a touch.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      {...props}
      {...getStyleProps(props)}
    />
  );
}
