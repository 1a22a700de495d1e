import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { type ApiError, convertToApiError } from '@/lib/api/api-error';
import type { DocumentCreate, ShootDocument } from '@/lib/api/generated/api.schemas';
import { createDocument } from '@/lib/api/generated/documents';
import { findSizeError, uploadFile } from '@/lib/api/upload-file';
import type { LocalFile } from '@/lib/device/local-file';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

interface UploadRequest {
  file: LocalFile;
  values: Omit<DocumentCreate, 'id' | 'file_id'>;
  onSuccess: (shootDocument: ShootDocument) => void;
  onError: () => void;
}

export interface DocumentUpload extends UploadRequest {
  /** The id of the document. A retry sends the same id, so it makes no second document. */
  id: string;
  /** Set once the server has the content, which a retry then does not send again. */
  fileId: string | null;
  status: 'queued' | 'uploading' | 'saving';
  sentBytes: number;
  /** Set if the last attempt failed. */
  error: ApiError | null;
  controller: AbortController;
}

/** Unfinished uploads. They live outside the screens, so they continue after navigation. */
export const useUploadStore = create<{ uploads: DocumentUpload[] }>(() => ({ uploads: [] }));

// One upload runs at a time, because parallel ones stall each other on a weak signal.
let queueTail = Promise.resolve();

function updateUpload(id: string, changes: Partial<DocumentUpload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** Also cancels the transfer. */
export function removeUpload({ id, controller }: DocumentUpload): void {
  controller.abort();
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}

async function sendContent({ id, file, controller }: DocumentUpload): Promise<string> {
  updateUpload(id, { status: 'uploading', sentBytes: 0 });
  const uploadedFile = await uploadFile(file, 'document', {
    signal: controller.signal,
    onProgress: (sentBytes) => updateUpload(id, { sentBytes }),
  });
  return uploadedFile.id;
}

async function runUpload(upload: DocumentUpload): Promise<void> {
  const { id, values } = upload;
  const { signal } = upload.controller;
  try {
    const fileId = upload.fileId ?? (await sendContent(upload));
    updateUpload(id, { status: 'saving', fileId });
    upload.onSuccess(await createDocument({ ...values, id, file_id: fileId }, { signal }));
    removeUpload(upload);
  } catch (error) {
    if (signal.aborted) return;
    updateUpload(id, { error: convertToApiError(error) });
    upload.onError();
  }
}

/** Starts a new upload, or retries a failed one, after those already in the queue. */
export function enqueueUpload(upload: DocumentUpload): void {
  updateUpload(upload.id, { status: 'queued', error: null });
  queueTail = queueTail.then(() => runUpload(upload));
}

/** A file above the size limit is listed as failed at once. */
export function addUpload(request: UploadRequest): void {
  const error = findSizeError(request.file);
  const upload: DocumentUpload = {
    ...request,
    id: randomUUID(),
    fileId: null,
    status: 'queued',
    sentBytes: 0,
    error,
    controller: new AbortController(),
  };
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  if (error) upload.onError();
  else enqueueUpload(upload);
}

subscribeToSessionEnd(() => useUploadStore.getState().uploads.forEach(removeUpload));
