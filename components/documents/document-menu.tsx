import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/report-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useDeleteDocument } from '@/hooks/documents/use-delete-document';
import type { DocumentOverlayState } from '@/hooks/documents/use-document-overlays';
import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { formatDocumentOrigin } from '@/lib/documents/document-labels';
import { canDeleteDocument } from '@/lib/documents/permissions';
import { formatFileSize } from '@/lib/files/file-size';
import { joinDetails } from '@/lib/format/text';

interface DocumentMenuProps {
  shoot: ShootDetail;
  overlays: DocumentOverlayState;
}

export function DocumentMenu({ shoot, overlays }: DocumentMenuProps) {
  const { t } = useTranslation();
  const { actions, menuDocument, closeMenu } = overlays;
  const userId = useOwnProfile().id;
  const requestDeletion = useDeleteDocument(shoot.id);
  const [reportedId, setReportedId] = useState<string | null>(null);

  if (reportedId !== null) {
    return (
      <ReportSheet
        targetType="document"
        targetId={reportedId}
        onClose={() => setReportedId(null)}
      />
    );
  }
  if (!menuDocument) return null;
  return (
    <MenuSheet
      title={menuDocument.name}
      subtitle={joinDetails(
        formatDocumentOrigin(menuDocument),
        formatFileSize(menuDocument.size_bytes),
      )}
      onClose={closeMenu}
      items={[
        {
          label: t('documents.actions.share'),
          icon: 'share-outline',
          onPress: () => actions.runAction(menuDocument, 'share'),
        },
        {
          label: t('documents.actions.download'),
          icon: 'download-outline',
          onPress: () => actions.runAction(menuDocument, 'download'),
        },
        menuDocument.uploader_id !== userId && {
          label: t('documents.actions.report'),
          icon: 'flag-outline',
          onPress: () => setReportedId(menuDocument.id),
        },
        canDeleteDocument(shoot, menuDocument, userId) && {
          label: t('documents.actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requestDeletion(menuDocument),
        },
      ]}
    />
  );
}
