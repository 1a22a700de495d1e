import { useTranslation } from 'react-i18next';

import { DocumentPreview } from '@/components/documents/document-preview';
import { PdfViewer } from '@/components/documents/pdf-viewer';
import { IconButton } from '@/components/ui/icon-button';
import { PhotoPager } from '@/components/ui/photo-pager';
import type { DocumentOverlayState } from '@/hooks/documents/use-document-overlays';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { formatDocumentOrigin } from '@/lib/documents/document-labels';

export function DocumentViewer({ overlays }: { overlays: DocumentOverlayState }) {
  const { t } = useTranslation();
  const { actions, viewedDocuments, initialIndex, closeViewer } = overlays;
  const [firstDocument] = viewedDocuments;
  if (!firstDocument) return null;

  const renderActions = (shootDocument: ShootDocument) => (
    <>
      <IconButton
        variant="plain"
        icon="share-outline"
        label={t('documents.actions.share')}
        isLoading={actions.busyDocumentId === shootDocument.id}
        onPress={() => actions.runAction(shootDocument, 'share')}
      />
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('documents.actions.menu', { name: shootDocument.name })}
        onPress={() => actions.openMenu(shootDocument.id)}
      />
    </>
  );

  if (firstDocument.preview_url === null) {
    return (
      <PdfViewer
        shootDocument={firstDocument}
        headerActions={renderActions(firstDocument)}
        onClose={closeViewer}
      />
    );
  }
  return (
    <PhotoPager
      photos={viewedDocuments.map((photo) => ({
        id: photo.id,
        caption: `${photo.name}\n${formatDocumentOrigin(photo)}`,
        photo,
      }))}
      initialIndex={initialIndex}
      renderPhoto={({ photo }) => <DocumentPreview photo={photo} />}
      renderActions={({ photo }) => renderActions(photo)}
      onClose={closeViewer}
    />
  );
}
