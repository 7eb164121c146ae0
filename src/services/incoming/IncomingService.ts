import type { PickedFile } from '../files/FileService';

/** The file can be opened and read until the returned promise settles. */
export type IncomingFileListener = (openFile: () => Promise<PickedFile>) => Promise<void>;

/** What the student brings from other apps. */
export interface IncomingService {
  /** Reports each file that is opened with this app, starting with the one that launched it. */
  subscribeToFiles(listener: IncomingFileListener): void;
  /** Resolves to an empty string if the clipboard has no text, or the student refuses access. */
  readClipboard(): Promise<string>;
}
