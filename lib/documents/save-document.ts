import { ApiError, convertToApiError } from '@/lib/api/api-error';
import type { FileVariant, ShootDocument } from '@/lib/api/generated/api.schemas';
import type { SavedFile } from '@/lib/device/saved-file';
import type { DownloadServices } from '@/lib/files/download-file';
import { i18n } from '@/lib/i18n/i18n';
import { buildDocumentKey } from '@/lib/offline/file-keys';
import { saveFile } from '@/lib/offline/saved-files';

/** The variant that opening the document shows. */
export function getViewedVariant({ preview_url }: ShootDocument): FileVariant {
  return preview_url === null ? 'original' : 'preview';
}

/** Resolves to the phone's copy of a variant, downloading it first if there is none. */
export async function saveDocument(
  services: DownloadServices,
  shootDocument: ShootDocument,
  variant: FileVariant,
): Promise<SavedFile> {
  const { id, name, mime, size_bytes } = shootDocument;
  try {
    return await saveFile(services, {
      key: buildDocumentKey(shootDocument, variant),
      path: `/documents/${id}/${variant}`,
      fileName: name,
      ...(variant === 'original'
        ? { mime, expectedSizeBytes: size_bytes }
        : { mime: 'image/jpeg' }),
    });
  } catch (error) {
    if (convertToApiError(error).code !== 'offline') throw error;
    throw new ApiError({ code: 'offline', message: i18n.t('offline.notSaved') });
  }
}
