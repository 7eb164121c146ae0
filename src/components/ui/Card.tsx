import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({
  isHighlighted = false,
  className = '',
  ...props
}: ViewProps & { isHighlighted?: boolean }): ReactNode {
  return (
    <View
      className={`rounded-card border p-6 ${isHighlighted ? 'border-accentInk' : 'border-raised'} ${className}`}
      {...props}
    />
  );
}
