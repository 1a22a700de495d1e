import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDocuments } from '@/hooks/documents/use-documents';
import { convertToApiError } from '@/lib/api/api-error';
import { useServices } from '@/lib/device/services';
import { parseDocumentKey } from '@/lib/offline/file-keys';
import { deleteSavedFiles, useSavedFileStore } from '@/lib/offline/saved-files';

export function useShootIdsWithSavedFiles(): string[] {
  return useSavedFileStore(
    useShallow(({ files }) => [
      ...new Set([...files.keys()].flatMap((key) => parseDocumentKey(key)?.shootId ?? [])),
    ]),
  );
}

/** Deletes the copies of deleted documents, and all the shoot's copies once access to it ends. */
export function useSavedFileCleanup(shootId: string): void {
  const { fileStorage } = useServices();
  const { data: documents, error } = useDocuments(shootId);
  const hasLostAccess = error !== null && convertToApiError(error).isGone;

  useEffect(() => {
    if (!documents && !hasLostAccess) return;
    const keptIds = new Set(hasLostAccess ? [] : documents?.map(({ id }) => id));
    deleteSavedFiles(fileStorage, (key) => {
      const ids = parseDocumentKey(key);
      return ids?.shootId === shootId && !keptIds.has(ids.documentId);
    });
  }, [fileStorage, shootId, documents, hasLostAccess]);
}
