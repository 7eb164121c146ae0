export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface LastGoodCopyFile {
  text: string;
  savedAt: number;
}

export interface FileService {
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves the same way whether or not the student saved the file. */
  shareBackup(fileName: string, text: string): Promise<void>;
  /** Writes to a directory that the student picks. Resolves to false if the picker is cancelled. */
  saveBackup(fileName: string, text: string): Promise<boolean>;
  /** The revision that the copy was written with, without reading the copy. Null if there is none. */
  getLastGoodCopyRevision(): Promise<number | null>;
  /** Rejects if there is no copy. */
  readLastGoodCopy(): Promise<LastGoodCopyFile>;
  writeLastGoodCopy(text: string, revision: number): Promise<void>;
  /** A random id that is created on first use and left out of a transfer to another phone. */
  getInstallationId(): Promise<string>;
  /** Deletes the last good copy, cached exports and cached imports. */
  deleteAllFiles(): Promise<void>;
}
