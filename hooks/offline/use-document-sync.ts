import { useEffect } from 'react';

import { useDocuments } from '@/hooks/documents/use-documents';
import { useIsOnline } from '@/hooks/query/use-is-online';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { type Services, useServices } from '@/lib/device/services';
import { getViewedVariant, saveDocument } from '@/lib/documents/save-document';
import { buildDocumentKey } from '@/lib/offline/file-keys';
import { getEarliestSyncedDate, selectOfflineDocuments } from '@/lib/offline/offline-documents';
import { listSavedFiles } from '@/lib/offline/saved-files';
import { hasCapacity, pinFiles } from '@/lib/offline/storage-quota';

async function saveDocuments(
  services: Services,
  documents: ShootDocument[],
  signal: AbortSignal,
): Promise<void> {
  for (const shootDocument of documents) {
    if (signal.aborted) return;
    if (!hasCapacity(listSavedFiles(), shootDocument.size_bytes)) continue;
    const variant = getViewedVariant(shootDocument);
    // After a failure the document is not marked as saved, and the next sync retries it.
    await saveDocument(services, shootDocument, variant).catch(() => undefined);
  }
}

/** Saves the shoot's current call sheets and schedules after each fetch of its documents. */
export function useDocumentSync(shootId: string): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data: documents, dataUpdatedAt } = useDocuments(shootId);

  useEffect(() => {
    const selection = selectOfflineDocuments(documents ?? [], getEarliestSyncedDate());
    const unpinFiles = pinFiles(
      selection.map((selected) => buildDocumentKey(selected, getViewedVariant(selected))),
    );
    const controller = new AbortController();
    if (isOnline) void saveDocuments(services, selection, controller.signal);
    return () => {
      controller.abort();
      unpinFiles();
    };
  }, [services, documents, dataUpdatedAt, isOnline]);
}
