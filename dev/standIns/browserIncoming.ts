import { createMemoryIncoming, type MemoryIncoming } from './memoryIncoming';

const LAUNCH_FILE_KEY = 'preview:launchFile';

export interface BrowserIncoming extends MemoryIncoming {
  /** Reloads the page, as a cold start that `text` caused. */
  launchWithFile(text: string): void;
}

export function createBrowserIncoming(): BrowserIncoming {
  const launchText = sessionStorage.getItem(LAUNCH_FILE_KEY);
  sessionStorage.removeItem(LAUNCH_FILE_KEY);
  return {
    ...createMemoryIncoming(() => navigator.clipboard.readText(), launchText),
    launchWithFile(text) {
      sessionStorage.setItem(LAUNCH_FILE_KEY, text);
      window.location.reload();
    },
  };
}
