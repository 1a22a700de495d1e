import type { DocumentCategory, ShootDocument } from '@/lib/api/generated/api.schemas';

export const PHOTO_COLUMN_COUNT = 3;

const SECTIONS = ['production', 'photos', 'other', 'replaced'] as const;

type DocumentSection = (typeof SECTIONS)[number];
export type DocumentFilter = DocumentCategory | 'all';

export type DocumentListItem = { id: string } & (
  | { kind: 'header'; section: DocumentSection; documentCount: number; isTruncated: boolean }
  | { kind: 'document'; shootDocument: ShootDocument; isFirst: boolean; isLast: boolean }
  | { kind: 'photos'; photos: ShootDocument[] }
);

export function getDocumentSection(shootDocument: ShootDocument): DocumentSection {
  const { category, revision_status, thumbnail_url } = shootDocument;
  if (revision_status === 'replaced') return 'replaced';
  if (category === 'call_sheet' || category === 'schedule') return 'production';
  return category === 'photo' && thumbnail_url !== null ? 'photos' : 'other';
}

function buildPhotoRows(photos: ShootDocument[]): DocumentListItem[] {
  return Array.from({ length: Math.ceil(photos.length / PHOTO_COLUMN_COUNT) }, (_, rowIndex) => ({
    id: `photos-${rowIndex}`,
    kind: 'photos',
    photos: photos.slice(rowIndex * PHOTO_COLUMN_COUNT, (rowIndex + 1) * PHOTO_COLUMN_COUNT),
  }));
}

/** Dated call sheets come first, latest day first. The others keep their order. */
function buildDocumentRows(documents: ShootDocument[]): DocumentListItem[] {
  return [...documents]
    .sort((first, second) => (second.shoot_date ?? '').localeCompare(first.shoot_date ?? ''))
    .map((shootDocument, index) => ({
      id: shootDocument.id,
      kind: 'document',
      shootDocument,
      isFirst: index === 0,
      isLast: index === documents.length - 1,
    }));
}

/** Flattens the sections into the items of one virtualized list. */
export function buildDocumentList(
  documents: ShootDocument[],
  filter: DocumentFilter,
): DocumentListItem[] {
  const matches = documents.filter(({ category }) => filter === 'all' || category === filter);
  return SECTIONS.flatMap((section): DocumentListItem[] => {
    const sectionDocuments = matches.filter((match) => getDocumentSection(match) === section);
    const documentCount = sectionDocuments.length;
    if (documentCount === 0) return [];
    const rows = (section === 'photos' ? buildPhotoRows : buildDocumentRows)(sectionDocuments);
    const isTruncated = section === 'photos' && filter === 'all' && rows.length > 1;
    return [
      { id: section, kind: 'header', section, documentCount, isTruncated },
      ...(isTruncated ? rows.slice(0, 1) : rows),
    ];
  });
}
