import { createContext, useContext } from 'react';

import type { Formatter } from '@/formatting/formatter';
import type { DateTimePicker } from '@/services/dateTimePicker/DateTimePicker';

/** What the kit needs from the app. The kit does not read the store. */
interface KitDependencies {
  formatter: Formatter;
  dateTimePicker: DateTimePicker;
  showNotice: (message: string) => void;
  dismissNotice: () => void;
}

export const KitContext = createContext<KitDependencies | null>(null);

export function useKitDependencies(): KitDependencies {
  const dependencies = useContext(KitContext);
  if (!dependencies) throw new Error('useKitDependencies was called outside KitContext');
  return dependencies;
}
