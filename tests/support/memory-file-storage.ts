import type { FileStorage } from '@/lib/device/file-storage';
import type { SavedFile } from '@/lib/device/saved-file';

export const DOWNLOAD_SIZE_BYTES = 2048;

/** A FileStorage whose downloads all succeed. Reuse it across launches to keep its files. */
export function createMemoryFileStorage() {
  const files = new Map<string, SavedFile>();
  const downloadFile: FileStorage['downloadFile'] = ({ key, name }) => {
    const uri = `file:///${key}/${name}`;
    const file = { key, name, uri, sizeBytes: DOWNLOAD_SIZE_BYTES, savedAt: files.size };
    files.set(key, file);
    return Promise.resolve(file);
  };
  return {
    downloadFile: jest.fn(downloadFile),
    listFiles: () => [...files.values()],
    deleteFile: (key: string) => void files.delete(key),
    getAvailableBytes: jest.fn(() => Infinity),
  } satisfies FileStorage;
}
