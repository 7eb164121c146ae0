import { type Clock, IDLE_TIMEOUT_MS } from '@/services/clock/Clock';

const STORAGE_KEY = 'preview:clockOffsetMs';
/** Browsers run a timeout with a longer delay at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export interface BrowserClock extends Clock {
  advance(durationMs: number): void;
  /** Runs the pending idle callbacks now, and those that they add. */
  flushIdleCallbacks(): Promise<void>;
}

interface PendingTimeout {
  dueAt: number;
  callback: () => void;
  timeoutId?: number;
}

/** Real time plus an offset that survives a reload. */
export function createBrowserClock(): BrowserClock {
  const timeouts = new Set<PendingTimeout>();
  const idleCallbacks = new Set<() => void>();
  let offsetMs = Number(localStorage.getItem(STORAGE_KEY));
  const getTimestamp = (): number => Date.now() + offsetMs;

  function cancelTimeout(timeout: PendingTimeout): void {
    window.clearTimeout(timeout.timeoutId);
    timeouts.delete(timeout);
  }

  function runTimeout(timeout: PendingTimeout): void {
    cancelTimeout(timeout);
    timeout.callback();
  }

  function armTimeout(timeout: PendingTimeout): void {
    window.clearTimeout(timeout.timeoutId);
    const delayMs = timeout.dueAt - getTimestamp();
    if (delayMs <= MAX_TIMEOUT_MS) timeout.timeoutId = window.setTimeout(() => runTimeout(timeout), delayMs);
  }

  return {
    now: () => new Date(getTimestamp()),

    runWhenIdle(callback) {
      const runOnce = (): void => {
        if (idleCallbacks.delete(runOnce)) callback();
      };
      idleCallbacks.add(runOnce);
      // A browser paints on the script's thread, and is idle until the next frame. Safari lacks the callback.
      requestAnimationFrame(() => {
        if (typeof requestIdleCallback === 'undefined') setTimeout(runOnce);
        else requestIdleCallback(runOnce, { timeout: IDLE_TIMEOUT_MS });
      });
    },

    async flushIdleCallbacks() {
      while (idleCallbacks.size > 0) {
        for (const runOnce of [...idleCallbacks]) runOnce();
        await new Promise((resolve) => setTimeout(resolve));
      }
    },

    setTimeout(callback, delayMs) {
      const timeout = { dueAt: getTimestamp() + delayMs, callback };
      timeouts.add(timeout);
      armTimeout(timeout);
      return () => cancelTimeout(timeout);
    },

    advance(durationMs) {
      offsetMs += durationMs;
      localStorage.setItem(STORAGE_KEY, String(offsetMs));
      for (const timeout of [...timeouts].sort((first, second) => first.dueAt - second.dueAt)) {
        // An earlier callback may have cancelled it.
        if (!timeouts.has(timeout)) continue;
        if (timeout.dueAt <= getTimestamp()) runTimeout(timeout);
        else armTimeout(timeout);
      }
    },
  };
}
