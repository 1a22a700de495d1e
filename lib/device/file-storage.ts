import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { DownloadStatusError, type SavedFile } from '@/lib/device/saved-file';

interface DownloadRequest extends Pick<SavedFile, 'key' | 'name'> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: () => void;
}

export interface FileStorage {
  /** Rejects with a DownloadStatusError if the server refuses. A failure leaves no file. */
  downloadFile: (request: DownloadRequest) => Promise<SavedFile>;
  listFiles: () => SavedFile[];
  deleteFile: (key: string) => void;
  getAvailableBytes: () => number;
}

// In the document directory, because the system may empty the cache while the phone has no signal.
const getRootDirectory = () => new Directory(Paths.document, 'downloads');
const getPartialDirectory = () => new Directory(Paths.cache, 'partial-downloads');

function deleteEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function describeFile(key: string, { name, uri, size, lastModified }: File): SavedFile {
  return { key, name, uri, sizeBytes: size, savedAt: lastModified ?? 0 };
}

/** The status is only in the message: "has status 401" on iOS, "has status: 401" on Android. */
function convertDownloadError(error: unknown): unknown {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return status ? new DownloadStatusError(Number(status)) : error;
}

/** Each file has a directory named by its key, so that it keeps its own name when it is shared. */
export function createFileStorage(): FileStorage {
  // Left over if the app was terminated during a download.
  deleteEntry(getPartialDirectory());

  return {
    downloadFile: async ({ url, key, name, ...options }) => {
      getPartialDirectory().create({ idempotent: true });
      // Android writes straight to the destination, so an interruption would leave half a file.
      const partialUri = Paths.join(getPartialDirectory(), randomUUID());
      try {
        const partialFile = await File.downloadFileAsync(url, new File(partialUri), options);
        const directory = new Directory(getRootDirectory(), key);
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(directory, name);
        partialFile.moveSync(file, { overwrite: true });
        return describeFile(key, file);
      } catch (error) {
        deleteEntry(new File(partialUri));
        throw convertDownloadError(error);
      }
    },
    listFiles: () => {
      const root = getRootDirectory();
      return (root.exists ? root.list() : []).flatMap((directory) => {
        const [file] = directory instanceof Directory ? directory.list() : [];
        return file instanceof File ? [describeFile(directory.name, file)] : [];
      });
    },
    deleteFile: (key) => deleteEntry(new Directory(getRootDirectory(), key)),
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
