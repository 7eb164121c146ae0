import type { Clock } from '@/services/clock/Clock';

interface Timer {
  /** Replaces the pending timeout, if there is one. */
  start(callback: () => void, delayMs: number): void;
  cancel(): void;
}

export function createTimer(clock: Clock): Timer {
  let cancelTimeout: (() => void) | undefined;
  return {
    start(callback, delayMs) {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(callback, delayMs);
    },
    cancel: () => cancelTimeout?.(),
  };
}
