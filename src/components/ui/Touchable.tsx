import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'aria-label'> {
  /** Required, so that no control can be written without an accessible name. */
  label: string;
  children?: ReactNode;
}

/** The base of every control: a label, a role, a 44 dp target and pressed feedback. */
export function Touchable({ label, role = 'button', className = '', ...props }: TouchableProps): ReactNode {
  const opacityClass = props.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      aria-label={label}
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${opacityClass} ${className}`}
      {...props}
    />
  );
}
