import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDocuments } from '@/hooks/documents/use-documents';
import { type DocumentUpload, removeUpload, useUploadStore } from '@/lib/documents/upload-store';

export function useShootUploads(shootId: string): DocumentUpload[] {
  const { data: documents } = useDocuments(shootId);
  const uploads = useUploadStore(
    useShallow((state) => state.uploads.filter(({ values }) => values.shoot_id === shootId)),
  );

  // An upload whose response was lost has succeeded if the server lists its document.
  useEffect(() => {
    for (const upload of uploads) {
      if (upload.error && documents?.some(({ id }) => id === upload.id)) removeUpload(upload);
    }
  }, [uploads, documents]);

  return uploads;
}
