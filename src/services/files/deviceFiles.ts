import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteCacheDirectory, deleteIfExists } from './deviceFileSystem';
import type { FileService } from './FileService';

const COPY_FILE_NAME = 'last-good-copy.json';
const TEMPORARY_FILE_NAME = 'last-good-copy.tmp';
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function getCopyFile(): File {
  return new File(Paths.document, COPY_FILE_NAME);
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
    return { byteCount: asset.size ?? file.size, readText: () => file.text() };
  },

  async shareBackup(fileName, text) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  hasLastGoodCopy: async () => getCopyFile().exists,

  async readLastGoodCopy() {
    const file = getCopyFile();
    return { text: await file.text(), savedAt: file.lastModified ?? 0 };
  },

  async writeLastGoodCopy(text) {
    // Text writes are not atomic on iOS.
    const temporaryFile = new File(Paths.document, TEMPORARY_FILE_NAME);
    temporaryFile.write(text);
    temporaryFile.moveSync(getCopyFile(), { overwrite: true });
  },

  async deleteAllFiles() {
    deleteIfExists(getCopyFile());
    deleteIfExists(new File(Paths.document, TEMPORARY_FILE_NAME));
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
