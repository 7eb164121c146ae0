import { Directory, type File, Paths } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}
