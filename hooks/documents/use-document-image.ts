import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/query/use-is-online';
import { type ApiError, convertToApiError } from '@/lib/api/api-error';
import type { FileVariant, ShootDocument } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { saveDocument } from '@/lib/documents/save-document';
import { buildDocumentKey } from '@/lib/offline/file-keys';
import { useSavedFileStore } from '@/lib/offline/saved-files';

export function useSavedUri(shootDocument: ShootDocument, variant: FileVariant): string | null {
  const key = buildDocumentKey(shootDocument, variant);
  return useSavedFileStore(({ files }) => files.get(key)?.uri ?? null);
}

/**
 * The local URI of an image, which is downloaded on demand. A remote source with a Bearer header
 * would fail once the token expires, and would stay in the image cache after sign-out.
 */
export function useDocumentImage(
  shootDocument: ShootDocument,
  variant: 'preview' | 'thumbnail',
): { uri: string | null; error: ApiError | null; retryDownload: () => void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const uri = useSavedUri(shootDocument, variant);
  const [retryCount, setRetryCount] = useState(0);
  const [error, setError] = useState<ApiError | null>(null);

  useEffect(() => {
    if (uri !== null) return;
    let isCurrent = true;
    saveDocument(services, shootDocument, variant).catch((cause: unknown) => {
      if (isCurrent) setError(convertToApiError(cause));
    });
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [services, shootDocument, variant, uri, isOnline, retryCount]);

  return { uri, error, retryDownload: () => setRetryCount(retryCount + 1) };
}
