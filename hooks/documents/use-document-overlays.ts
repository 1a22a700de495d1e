import { useState } from 'react';

import { type FileAction, useDocumentFileAction } from '@/hooks/documents/use-document-file-action';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { getDocumentSection } from '@/lib/documents/document-list';

/** What a row, a tile or a viewer can do with a document. */
export interface DocumentActions {
  /** The document whose file action is running. */
  busyDocumentId: string | null;
  runAction: (shootDocument: ShootDocument, action: FileAction) => void;
  openMenu: (documentId: string) => void;
}

export interface DocumentOverlayState {
  actions: DocumentActions;
  menuDocument: ShootDocument | undefined;
  /** One PDF, or the images of the pager. Empty while no viewer is open. */
  viewedDocuments: ShootDocument[];
  initialIndex: number;
  closeMenu: () => void;
  closeViewer: () => void;
}

const CLOSED_VIEWER = { documentIds: [] as string[], initialIndex: 0 };

/** The state holds ids, so a deleted document leaves the overlays and a new one shifts no page. */
export function useDocumentOverlays(documents: ShootDocument[]): DocumentOverlayState {
  const [menuDocumentId, setMenuDocumentId] = useState<string | null>(null);
  const [viewer, setViewer] = useState(CLOSED_VIEWER);
  const fileAction = useDocumentFileAction((id) =>
    setViewer({ documentIds: [id], initialIndex: 0 }),
  );

  function viewImage(image: ShootDocument): void {
    const photos = documents.filter((candidate) => getDocumentSection(candidate) === 'photos');
    const pages = getDocumentSection(image) === 'photos' ? photos : [image];
    const documentIds = pages.map(({ id }) => id);
    setViewer({ documentIds, initialIndex: documentIds.indexOf(image.id) });
  }

  const viewedIds = new Set(viewer.documentIds);
  return {
    actions: {
      busyDocumentId: fileAction.isPending ? fileAction.variables.shootDocument.id : null,
      runAction: (shootDocument, action) => {
        if (action === 'open' && shootDocument.preview_url !== null) viewImage(shootDocument);
        else fileAction.mutate({ shootDocument, action });
      },
      openMenu: setMenuDocumentId,
    },
    menuDocument: documents.find(({ id }) => id === menuDocumentId),
    viewedDocuments: documents.filter(({ id }) => viewedIds.has(id)),
    initialIndex: viewer.initialIndex,
    closeMenu: () => setMenuDocumentId(null),
    closeViewer: () => setViewer(CLOSED_VIEWER),
  };
}
