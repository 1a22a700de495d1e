import { ApiError, createClientError } from '@/lib/api/api-error';
import type { CreateFileBodyPurpose, UploadedFile } from '@/lib/api/generated/api.schemas';
import { createFile } from '@/lib/api/generated/files';
import { limits } from '@/lib/api/generated/limits';
import type { LocalFile } from '@/lib/device/local-file';
import { i18n } from '@/lib/i18n/i18n';

// The request timeout covers a whole call, which a large file exceeds. Uploads time out on a stall.
const STALL_TIMEOUT_MS = 30_000;
const MAX_FILE_BYTES = limits.FileUpload.file.max;

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export async function uploadFile(
  file: LocalFile,
  purpose: CreateFileBodyPurpose,
  { signal, onProgress }: UploadOptions = {},
): Promise<UploadedFile> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_BYTES) {
    const message = i18n.t('common.errors.fileTooLarge', { megabytes: MAX_FILE_BYTES / 1024 ** 2 });
    throw new ApiError({ code: 'file_too_large', message, fields: {} }, 413);
  }

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal?.addEventListener('abort', abortUpload);
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  try {
    return await createFile(
      { file: file.formPart, purpose },
      {
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ loaded }) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
          onProgress?.(loaded);
        },
      },
    );
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? createClientError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
