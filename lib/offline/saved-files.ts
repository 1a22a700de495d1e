import { create } from 'zustand';

import { createClientError } from '@/lib/api/api-error';
import type { FileStorage } from '@/lib/device/file-storage';
import type { SavedFile } from '@/lib/device/saved-file';
import { downloadFile, type DownloadServices, type ServerFile } from '@/lib/files/download-file';
import { isExportKey } from '@/lib/offline/file-keys';
import { selectEvictedKeys } from '@/lib/offline/storage-quota';
import { useSessionStore } from '@/lib/session/session-store';

interface SaveRequest extends ServerFile {
  key: string;
  expectedSizeBytes?: number;
}

/** An index of FileStorage by key, which screens can subscribe to. */
export const useSavedFileStore = create<{ files: ReadonlyMap<string, SavedFile> }>(() => ({
  files: new Map(),
}));

const pendingDownloads = new Map<
  string,
  { result: Promise<SavedFile>; controller: AbortController }
>();

export function listSavedFiles(): SavedFile[] {
  return [...useSavedFileStore.getState().files.values()];
}

function setSavedFiles(files: SavedFile[]): void {
  useSavedFileStore.setState({ files: new Map(files.map((file) => [file.key, file])) });
}

/** Deletes the files whose key satisfies `isDeleted`, and cancels their downloads. */
export function deleteSavedFiles(
  fileStorage: FileStorage,
  isDeleted: (key: string) => boolean = () => true,
): void {
  pendingDownloads.forEach(({ controller }, key) => isDeleted(key) && controller.abort());
  const files = listSavedFiles();
  const deletedFiles = files.filter(({ key }) => isDeleted(key));
  if (deletedFiles.length === 0) return;
  deletedFiles.forEach(({ key }) => fileStorage.deleteFile(key));
  setSavedFiles(files.filter(({ key }) => !isDeleted(key)));
}

async function downloadAndIndex(
  services: DownloadServices,
  { expectedSizeBytes, ...request }: SaveRequest,
  signal: AbortSignal,
): Promise<SavedFile> {
  const file = await downloadFile(services, { ...request, signal });
  // A captive portal answers 200 with its own page.
  const hasWrongSize = expectedSizeBytes !== undefined && file.sizeBytes !== expectedSizeBytes;
  if (signal.aborted || hasWrongSize) {
    services.fileStorage.deleteFile(file.key);
    throw createClientError(signal.aborted ? 'cancelled' : 'network');
  }
  const evictedKeys = selectEvictedKeys(listSavedFiles(), file.sizeBytes);
  deleteSavedFiles(services.fileStorage, (key) => evictedKeys.has(key));
  setSavedFiles([...listSavedFiles(), file]);
  return file;
}

/** Resolves to the file saved under `request.key`, downloading it first if there is none. */
export function saveFile(services: DownloadServices, request: SaveRequest): Promise<SavedFile> {
  const { key } = request;
  const knownFile =
    useSavedFileStore.getState().files.get(key) ?? pendingDownloads.get(key)?.result;
  if (knownFile) return Promise.resolve(knownFile);

  const controller = new AbortController();
  const result = downloadAndIndex(services, request, controller.signal).finally(() =>
    pendingDownloads.delete(key),
  );
  pendingDownloads.set(key, { result, controller });
  return result;
}

/** Loads the index, and deletes every file at sign-out and at a launch without a session. */
export function connectSavedFiles(fileStorage: FileStorage): () => void {
  setSavedFiles(fileStorage.listFiles());
  // An export is not deleted when its share sheet closes, because the other app may still read it.
  deleteSavedFiles(fileStorage, isExportKey);
  return useSessionStore.subscribe(({ status }) => {
    if (status === 'signedOut') deleteSavedFiles(fileStorage);
  });
}
