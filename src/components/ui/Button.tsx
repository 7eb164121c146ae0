import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'bg-accent', tone: 'onAccent' },
  secondary: { surfaceClass: 'bg-raised', tone: 'ink' },
  danger: { surfaceClass: 'bg-dangerFill', tone: 'onAccent' },
  plain: { surfaceClass: '', tone: 'accentInk' },
  plainDanger: { surfaceClass: '', tone: 'danger' },
  glass: { surfaceClass: 'border border-glassOutline bg-glass', tone: 'onAccent' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({ variant = 'primary', icon, className = '', ...props }: ButtonProps): ReactNode {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-row px-4 py-3 ${surfaceClass} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  isLarge?: boolean;
}

export function IconButton({
  variant = 'secondary',
  icon,
  isLarge = false,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  const { surfaceClass, tone } = VARIANTS[variant];
  const sizeClass = isLarge ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <Touchable
      className={`items-center justify-center rounded-full ${sizeClass} ${surfaceClass} ${className}`}
      {...props}
    >
      <Icon name={icon} size={isLarge ? 30 : 22} tone={tone} />
    </Touchable>
  );
}
