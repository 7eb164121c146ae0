import { useEffect, useState } from 'react';

import { getMinuteTick, SECOND_MS, toDateString } from '@/domain/dates';

import { usePlannerState, useServices } from './usePlanner';

/** A timestamp that advances every minute, and with every write. */
export function useNow(): number {
  return usePlannerState((state) => state.now);
}

/** Like `useNow`, but unaffected by writes within the minute. */
export function useCurrentMinute(): number {
  return usePlannerState((state) => getMinuteTick(state.now));
}

export function useToday(): string {
  return usePlannerState((state) => toDateString(state.now));
}

/** Like `useNow`, but also advances on each whole second before `endTimestamp`, while in the foreground. */
export function useCountdownNow(endTimestamp: number | null): number {
  const { clock } = useServices();
  const storeNow = useNow();
  const isForeground = usePlannerState((state) => state.isForeground);
  const [tick, setTick] = useState({ storeNow, now: storeNow });

  useEffect(() => {
    if (endTimestamp === null || !isForeground) return undefined;
    const now = clock.now().getTime();
    const isStale = Math.abs(now - tick.now) > SECOND_MS;
    const delayMs = isStale ? 0 : Math.max(0, endTimestamp - now) % SECOND_MS || SECOND_MS;
    return clock.setTimeout(() => setTick({ storeNow, now: clock.now().getTime() }), delayMs);
  }, [clock, endTimestamp, isForeground, storeNow, tick]);

  // A tick from before the store's last update is the older reading of the two.
  return tick.storeNow === storeNow ? tick.now : storeNow;
}
