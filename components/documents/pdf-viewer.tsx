import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenOverlay } from '@/components/ui/full-screen-overlay';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useSavedUri } from '@/hooks/documents/use-document-image';
import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { getCallSheetStatus } from '@/lib/documents/call-sheet-status';
import { formatDocumentOrigin } from '@/lib/documents/document-labels';

interface PdfViewerProps {
  /** Its original must be saved. */
  shootDocument: ShootDocument;
  headerActions: ReactNode;
  onClose: () => void;
}

export function PdfViewer({ shootDocument, headerActions, onClose }: PdfViewerProps) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const uri = useSavedUri(shootDocument, 'original');
  const status = getCallSheetStatus(shootDocument);
  if (!PdfView || uri === null) return null;

  return (
    <FullScreenOverlay label={shootDocument.name} onClose={onClose}>
      <Screen>
        <ScreenHeader
          title={shootDocument.name}
          subtitle={formatDocumentOrigin(shootDocument)}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          actions={headerActions}
        />
        {(status === 'outdated' || status === 'replaced') && (
          <Notice
            icon="alert-circle-outline"
            message={t(`documents.revision.${status}Notice`)}
            className="mx-4 mb-2"
          />
        )}
        <PdfView uri={uri} />
      </Screen>
    </FullScreenOverlay>
  );
}
