export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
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
  hasLastGoodCopy(): Promise<boolean>;
  /** Rejects if there is no copy. */
  readLastGoodCopy(): Promise<LastGoodCopyFile>;
  writeLastGoodCopy(text: string): Promise<void>;
  /** Deletes the last good copy, cached exports and cached imports. */
  deleteAllFiles(): Promise<void>;
}
