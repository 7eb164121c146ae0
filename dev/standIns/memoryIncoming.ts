import type { IncomingFileListener, IncomingService } from '@/services/incoming/IncomingService';

export interface MemoryIncoming extends IncomingService {
  /** Hands the app a file, as "Open with" in another app does. */
  openFile(content: string | Uint8Array): Promise<void>;
}

/** `launchContent` is the file that started the app, if one did. */
export function createMemoryIncoming(
  readClipboard: () => Promise<string>,
  launchContent: string | null,
): MemoryIncoming {
  let listener: IncomingFileListener | undefined;

  async function openFile(content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await listener?.(async () => ({ byteCount: bytes.length, readBytes: async () => bytes }));
  }

  return {
    openFile,
    readClipboard,
    subscribeToFiles(newListener) {
      listener = newListener;
      if (launchContent !== null) void openFile(launchContent);
    },
  };
}
