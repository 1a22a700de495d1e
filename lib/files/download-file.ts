import { ApiError, createClientError } from '@/lib/api/api-error';
import {
  buildRequestHeaders,
  requireOnline,
  runWithTokenRefresh,
  sendRequest,
} from '@/lib/api/client';
import { limits } from '@/lib/api/generated/limits';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import { DownloadStatusError, type SavedFile } from '@/lib/device/saved-file';
import type { Services } from '@/lib/device/services';
import { buildSafeFileName } from '@/lib/files/file-name';
import { i18n } from '@/lib/i18n/i18n';

const STALL_TIMEOUT_MS = 10_000;

export type DownloadServices = Pick<Services, 'apiBaseUrl' | 'fileStorage'>;

export interface ServerFile {
  /** An API path, with its query string. */
  path: string;
  fileName: string;
  mime: string;
}

type Download = ServerFile & { key: string; signal: AbortSignal };

function downloadOnce(
  { apiBaseUrl, fileStorage }: DownloadServices,
  { path, fileName, mime, key, signal }: Download,
): Promise<SavedFile> {
  return runWithStallTimeout(
    { timeoutMs: STALL_TIMEOUT_MS, signal },
    (transferSignal, onProgress) =>
      fileStorage.downloadFile({
        url: apiBaseUrl + path,
        key,
        name: buildSafeFileName(fileName, mime),
        headers: buildRequestHeaders(),
        signal: transferSignal,
        onProgress,
      }),
  );
}

/** Downloads as the signed-in user. Rejects with an ApiError. */
export async function downloadFile(
  services: DownloadServices,
  download: Download,
): Promise<SavedFile> {
  requireOnline();
  try {
    return await runWithTokenRefresh(() => downloadOnce(services, download));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The API client meets the same refusal, and rejects with the server's message.
    if (error instanceof DownloadStatusError)
      await sendRequest({ method: 'GET', url: download.path });
    if (services.fileStorage.getAvailableBytes() < limits.FileUpload.file.max) {
      throw new ApiError({ code: 'storage_full', message: i18n.t('offline.storageFull') });
    }
    throw createClientError('network');
  }
}
