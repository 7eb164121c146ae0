/** The latest error reports. They stay on the device. */
export interface ErrorLog {
  /** Never throws, because error handlers call it. */
  appendEntry(entry: string): void;
  /** Newest first. */
  listEntries(): string[];
  clearEntries(): void;
}
