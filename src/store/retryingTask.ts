import type { StoreContext } from './context';
import { createTimer } from './timer';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface RetryingTask {
  /** Runs the task once the current gesture has been rendered. */
  schedule(): void;
  /** Runs the task after any run in progress. Resolves to whether it succeeded. */
  run(): Promise<boolean>;
}

/** Runs `task` one at a time, merges calls that are waiting, and logs and retries a rejection with backoff. */
export function createRetryingTask(
  { store, services, logError }: StoreContext,
  name: string,
  task: () => Promise<void>,
): RetryingTask {
  const timer = createTimer(services.clock);
  let lastRun = Promise.resolve(true);
  let isQueued = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  async function attemptTask(): Promise<boolean> {
    isQueued = false;
    timer.cancel();
    try {
      await task();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      logError(name, error);
      timer.start(run, retryDelayMs);
      retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, retryDelayMs * 2);
      return false;
    }
  }

  function run(): Promise<boolean> {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(attemptTask);
    }
    return lastRun;
  }

  function schedule(): void {
    // Android suspends timers in the background.
    if (store.getState().isForeground) services.clock.runWhenIdle(run);
    else void run();
  }

  return { run, schedule };
}
