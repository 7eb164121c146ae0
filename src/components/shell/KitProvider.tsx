import { type ReactNode, useMemo } from 'react';

import { useActions, useFormatter, useServices } from '@/hooks/usePlanner';
import { useReloadGuard } from '@/hooks/useReloadGuard';

import { KitContext } from '../ui/KitContext';
import { OverlayHost, useIsOverlayOpen } from '../ui/Overlay';

/** Connects the kit to the planner. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const formatter = useFormatter();
  const { dateTimePicker } = useServices();
  const { showNotice } = useActions();
  const dependencies = useMemo(
    () => ({ formatter, dateTimePicker, showNotice }),
    [formatter, dateTimePicker, showNotice],
  );
  useReloadGuard(useIsOverlayOpen());

  return (
    <KitContext value={dependencies}>
      <OverlayHost>{children}</OverlayHost>
    </KitContext>
  );
}
