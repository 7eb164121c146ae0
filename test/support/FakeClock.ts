function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export class FakeClock {
  timeouts = new Set();

  constructor(start) {
    this.timestamp = start.getTime();
  }

  now = () => new Date(this.timestamp);

  setTimeout = (callback, delayMs) => {
    const timeout = { dueAt: this.timestamp + Math.max(0, delayMs), callback };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  };

  /** Runs the timeouts that become due, in order, and lets promises settle between them. */
  async advance(durationMs) {
    const endTimestamp = this.timestamp + durationMs;
    for (;;) {
      await flushPromises();
      const [next] = [...this.timeouts].sort((first, second) => first.dueAt - second.dueAt);
      if (!next || next.dueAt > endTimestamp) break;
      this.timeouts.delete(next);
      this.timestamp = next.dueAt;
      next.callback();
    }
    this.timestamp = endTimestamp;
  }

  /** Changes the device's clock. Timeouts keep their intervals, as iOS notification triggers do. */
  shift(durationMs) {
    this.timestamp += durationMs;
    for (const timeout of this.timeouts) timeout.dueAt += durationMs;
  }
}
