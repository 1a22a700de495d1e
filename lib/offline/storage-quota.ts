import type { SavedFile } from '@/lib/device/saved-file';

export const MAX_STORAGE_BYTES = 300 * 1024 ** 2;
// Every launch lists the files, most of which are small thumbnails.
const MAX_FILE_COUNT = 600;

const pinnedKeys = new Set<string>();

export function sumFileSizes(files: Iterable<SavedFile>): number {
  return [...files].reduce((total, file) => total + file.sizeBytes, 0);
}

/** Exempts `keys` from eviction until the returned function is called. */
export function pinFiles(keys: string[]): () => void {
  keys.forEach((key) => pinnedKeys.add(key));
  return () => keys.forEach((key) => pinnedKeys.delete(key));
}

/** Whether evicting unpinned `files` can make room for `addedBytes`. */
export function hasCapacity(files: SavedFile[], addedBytes: number): boolean {
  const pinnedFiles = files.filter(({ key }) => pinnedKeys.has(key));
  return sumFileSizes(pinnedFiles) + addedBytes <= MAX_STORAGE_BYTES;
}

/** The oldest unpinned `files` that must go for one more file of `addedBytes` to fit. */
export function selectEvictedKeys(files: SavedFile[], addedBytes: number): Set<string> {
  const evictedKeys = new Set<string>();
  let totalBytes = sumFileSizes(files) + addedBytes;
  const candidates = files
    .filter(({ key }) => !pinnedKeys.has(key))
    .sort((first, second) => first.savedAt - second.savedAt);
  for (const file of candidates) {
    if (totalBytes <= MAX_STORAGE_BYTES && files.length - evictedKeys.size < MAX_FILE_COUNT) break;
    evictedKeys.add(file.key);
    totalBytes -= file.sizeBytes;
  }
  return evictedKeys;
}
