export interface Clock {
  now(): Date;
  /** Returns a function that cancels the timeout. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
