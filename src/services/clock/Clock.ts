/** The longest that `runWhenIdle` waits. */
export const IDLE_TIMEOUT_MS = 2000;

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the timeout. */
  setTimeout(callback: () => void, delayMs: number): () => void;
  /** Runs `callback` once pending input and rendering are done. */
  runWhenIdle(callback: () => void): void;
}
