import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadFlow } from '@/components/documents/upload-flow';
import { IconButton } from '@/components/ui/icon-button';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canEditShootContent } from '@/lib/shoots/permissions';

export function DocumentsHeaderAction({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const [isUploadOpen, setIsUploadOpen] = useState(false);
  if (!canEditShootContent(shoot)) return null;
  return (
    <>
      <IconButton
        icon="add"
        label={t('documents.upload.add')}
        onPress={() => setIsUploadOpen(true)}
      />
      {isUploadOpen && <UploadFlow shoot={shoot} onClose={() => setIsUploadOpen(false)} />}
    </>
  );
}
