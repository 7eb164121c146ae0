import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { Icon } from '../ui/Icon';

const ICONS = {
  late: { name: 'warning', tone: 'danger' },
  done: { name: 'checkmark-circle', tone: 'success' },
} as const;

export function DayStatusIcon({
  status,
  style,
}: {
  status: keyof typeof ICONS;
  style?: TextStyle;
}): ReactNode {
  return <Icon {...ICONS[status]} size={14} style={style} />;
}
