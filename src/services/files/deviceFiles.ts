import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteCacheDirectory, deleteIfExists } from './deviceFileSystem';
import type { FileService } from './FileService';

const COPY_FILE_NAME = /^last-good-copy-?(\d*)\.json$/;
const TEMPORARY_FILE_NAME = 'last-good-copy.tmp';
/** plugins/withDeviceTransfer.js excludes this file by name. */
const INSTALLATION_ID_FILE_NAME = 'installation-id';
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A name without a number is revision 0. */
function getCopyRevision(file: File): number {
  return Number(COPY_FILE_NAME.exec(file.name)?.[1]);
}

/** Newest first. There are two only after an interrupted write. */
function listCopyFiles(): File[] {
  return Paths.document
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => COPY_FILE_NAME.test(file.name))
    .sort((first, second) => getCopyRevision(second) - getCopyRevision(first));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const deviceFiles: FileService = {
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // File providers report .ics and .json under many MIME types, so the content is validated instead.
    const result = await getDocumentAsync({
      type: '*/*',
      // Android reads the file where it is, so an oversized one is refused without being copied.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async shareBackup(fileName, text) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async saveBackup(fileName, text) {
    const directory = await pickDirectory();
    directory?.createFile(fileName, 'application/json').write(text);
    return directory !== null;
  },

  async getLastGoodCopyRevision() {
    const [file] = listCopyFiles();
    return file ? getCopyRevision(file) : null;
  },

  async readLastGoodCopy() {
    const [file] = listCopyFiles();
    if (!file) throw new Error(`No file matches: pattern=${COPY_FILE_NAME}`);
    return { text: await file.text(), savedAt: file.lastModified ?? 0 };
  },

  async writeLastGoodCopy(text, revision) {
    // Text writes are not atomic on iOS.
    const temporaryFile = new File(Paths.document, TEMPORARY_FILE_NAME);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, `last-good-copy-${revision}.json`), { overwrite: true });
    listCopyFiles()
      .filter((file) => getCopyRevision(file) !== revision)
      .forEach(deleteIfExists);
  },

  async getInstallationId() {
    const file = new File(Paths.document, INSTALLATION_ID_FILE_NAME);
    if (!file.exists) file.write(randomUUID());
    return file.text();
  },

  async deleteAllFiles() {
    listCopyFiles().forEach(deleteIfExists);
    deleteIfExists(new File(Paths.document, TEMPORARY_FILE_NAME));
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
