import type { FileExport } from '@/lib/device/file-export';
import type { FileStorage } from '@/lib/device/file-storage';
import { DownloadStatusError, type SavedFile } from '@/lib/device/saved-file';

const files = new Map<string, SavedFile>();

/** Keeps downloads in memory, so they last until the page reloads. */
export const browserFileStorage: FileStorage = {
  downloadFile: async ({ url, key, name, headers, signal, onProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new DownloadStatusError(response.status);
    onProgress();
    const blob = await response.blob();
    const uri = URL.createObjectURL(blob);
    const file = { key, name, uri, sizeBytes: blob.size, savedAt: Date.now() };
    files.set(key, file);
    return file;
  },
  listFiles: () => [...files.values()],
  deleteFile: (key) => {
    URL.revokeObjectURL(files.get(key)?.uri ?? '');
    files.delete(key);
  },
  getAvailableBytes: () => Infinity,
};

function startBrowserDownload({ uri, name }: SavedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

export const browserFileExport: FileExport = {
  shareFile: startBrowserDownload,
  openFile: async (file, mime) => {
    if (mime === 'application/pdf' && navigator.pdfViewerEnabled) open(file.uri);
    else await startBrowserDownload(file);
  },
  copyToDirectory: (file) => startBrowserDownload(file).then(() => true),
};
