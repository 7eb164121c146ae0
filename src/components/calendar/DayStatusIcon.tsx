import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';

const ICONS = {
  late: { name: 'warning', tone: 'danger' },
  done: { name: 'checkmark-circle', tone: 'success' },
} as const;

export function DayStatusIcon({ status }: { status: keyof typeof ICONS }): ReactNode {
  return <Icon {...ICONS[status]} size={14} />;
}
