import { type Clock, IDLE_TIMEOUT_MS } from './Clock';

export const deviceClock: Clock = {
  now: () => new Date(),
  runWhenIdle: (callback) => requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS }),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
