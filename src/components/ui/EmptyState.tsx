import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { ToastExclusion } from './ToastExclusion';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 py-8">
      <IconDisc name={icon} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="detail" tone="muted" className="mb-2 px-4 text-center">
        {message}
      </Text>
      {children && <ToastExclusion className="items-center gap-2 self-stretch">{children}</ToastExclusion>}
    </View>
  );
}
