import type { Clock } from './Clock';

export const deviceClock: Clock = {
  now: () => new Date(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
