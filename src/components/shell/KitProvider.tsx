import { type ReactNode, useMemo } from 'react';

import { useActions, useFormatter, useServices } from '@/hooks/usePlanner';
import { useReloadGuard } from '@/hooks/useReloadGuard';

import { KitContext } from '../ui/KitContext';
import { OverlayHost, useIsOverlayOpen } from '../ui/Overlay';

/** Connects the kit to the planner. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const formatter = useFormatter();
  const { dateTimePicker } = useServices();
  const { showNotice, dismissNotice } = useActions();
  const dependencies = useMemo(
    () => ({ formatter, dateTimePicker, showNotice, dismissNotice }),
    [formatter, dateTimePicker, showNotice, dismissNotice],
  );
  useReloadGuard(useIsOverlayOpen());

  return (
    <KitContext value={dependencies}>
      <OverlayHost>{children}</OverlayHost>
    </KitContext>
  );
}
