import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadSheet } from '@/components/documents/upload-sheet';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useUploadDocument } from '@/hooks/documents/use-upload-document';
import { useUploadPickers } from '@/hooks/documents/use-upload-pickers';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { findSizeError, MAX_FILE_MEGABYTES } from '@/lib/api/upload-file';
import type { LocalFile } from '@/lib/device/local-file';
import { buildUploadFormValues } from '@/lib/documents/upload-form';

/** Asks for the source of the files, then for their details. Open while mounted. */
export function UploadFlow({ shoot, onClose }: { shoot: ShootDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { pickFiles, pickPhotos } = useUploadPickers();
  const uploadDocument = useUploadDocument(shoot.id);
  const [files, setFiles] = useState<[LocalFile, ...LocalFile[]] | null>(null);

  function handleSelection(selection: LocalFile[]): void {
    // An oversized file skips the form, and the upload list shows its error.
    for (const file of selection.filter(findSizeError)) {
      uploadDocument(file, buildUploadFormValues(file));
    }
    const [firstFile, ...otherFiles] = selection.filter((file) => !findSizeError(file));
    if (firstFile) setFiles([firstFile, ...otherFiles]);
    else if (selection.length > 0) onClose();
  }

  if (files) return <UploadSheet shoot={shoot} files={files} onClose={onClose} />;
  return (
    <Sheet
      title={t('documents.upload.add')}
      subtitle={t('documents.upload.formats', { megabytes: MAX_FILE_MEGABYTES })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title={t('documents.upload.fromFiles')}
          leading={<IconTile icon="folder-open-outline" tone="info" />}
          onPress={() => void pickFiles().then(handleSelection)}
        />
        <ListRow
          title={t('documents.upload.fromPhotos')}
          leading={<IconTile icon="images-outline" />}
          onPress={() => void pickPhotos().then(handleSelection)}
        />
      </RowGroup>
    </Sheet>
  );
}
