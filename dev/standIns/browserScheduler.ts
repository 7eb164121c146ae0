import type { Clock } from '@/services/clock/Clock';

import { createMemoryScheduler, type MemoryScheduler } from './memoryScheduler';

const STORAGE_KEY = 'preview:notifications';

/** An iOS-like scheduler whose permission and delivered notifications survive a reload, as a phone's would. */
export function createBrowserScheduler(clock: Clock): MemoryScheduler {
  const scheduler = createMemoryScheduler(clock, 'ios');
  scheduler.state.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  scheduler.state.subscribe(({ permission, delivered }, previous) => {
    if (permission === previous.permission && delivered === previous.delivered) return;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ permission, delivered }));
  });
  return scheduler;
}
