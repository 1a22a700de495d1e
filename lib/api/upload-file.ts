import { ApiError } from '@/lib/api/api-error';
import type { CreateFileBodyPurpose, UploadedFile } from '@/lib/api/generated/api.schemas';
import { createFile } from '@/lib/api/generated/files';
import { limits } from '@/lib/api/generated/limits';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import type { LocalFile } from '@/lib/device/local-file';
import { i18n } from '@/lib/i18n/i18n';

// It also covers the server's processing after the last byte.
const STALL_TIMEOUT_MS = 30_000;
export const MAX_FILE_MEGABYTES = limits.FileUpload.file.max / 1024 ** 2;

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export function findSizeError({ sizeBytes }: LocalFile): ApiError | null {
  if (sizeBytes === null || sizeBytes <= limits.FileUpload.file.max) return null;
  const message = i18n.t('common.errors.fileTooLarge', { megabytes: MAX_FILE_MEGABYTES });
  return new ApiError({ code: 'file_too_large', message }, 413);
}

export async function uploadFile(
  file: LocalFile,
  purpose: CreateFileBodyPurpose,
  { signal, onProgress }: UploadOptions = {},
): Promise<UploadedFile> {
  const sizeError = findSizeError(file);
  if (sizeError) throw sizeError;

  return runWithStallTimeout(
    { timeoutMs: STALL_TIMEOUT_MS, signal },
    (transferSignal, reportProgress) =>
      createFile(
        { file: file.formPart, purpose },
        {
          timeout: 0,
          signal: transferSignal,
          onUploadProgress: ({ loaded }) => {
            reportProgress();
            onProgress?.(loaded);
          },
        },
      ),
  );
}
