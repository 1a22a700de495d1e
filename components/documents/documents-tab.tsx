import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/documents/category-chips';
import { DocumentMenu } from '@/components/documents/document-menu';
import { DocumentRow } from '@/components/documents/document-row';
import { DocumentViewer } from '@/components/documents/document-viewer';
import { DocumentsEmptyState } from '@/components/documents/documents-empty-state';
import { PhotoRow } from '@/components/documents/photo-row';
import { UploadFlow } from '@/components/documents/upload-flow';
import { UploadList } from '@/components/documents/upload-list';
import { CardSegment } from '@/components/ui/card';
import { QueryList } from '@/components/ui/query-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SectionSkeleton } from '@/components/ui/section-skeleton';
import { useDocumentOverlays } from '@/hooks/documents/use-document-overlays';
import { useDocuments } from '@/hooks/documents/use-documents';
import { type ShootDetail } from '@/lib/api/generated/api.schemas';
import {
  buildDocumentList,
  type DocumentFilter,
  type DocumentListItem,
} from '@/lib/documents/document-list';
import { canEditShootContent } from '@/lib/shoots/permissions';

export function DocumentsTab({ shoot }: { shoot: ShootDetail }) {
  const { t } = useTranslation();
  const query = useDocuments(shoot.id);
  const documents = query.data ?? [];
  const overlays = useDocumentOverlays(documents);
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const [isUploadOpen, setIsUploadOpen] = useState(false);

  function renderItem(item: DocumentListItem): ReactElement {
    switch (item.kind) {
      case 'header': {
        const label = t('documents.seeAll', { total: item.documentCount });
        return (
          <SectionHeader
            title={t(`documents.sections.${item.section}`)}
            action={item.isTruncated ? { label, onPress: () => setFilter('photo') } : undefined}
          />
        );
      }
      case 'photos':
        return <PhotoRow photos={item.photos} actions={overlays.actions} />;
      case 'document':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <DocumentRow shootDocument={item.shootDocument} actions={overlays.actions} />
          </CardSegment>
        );
    }
  }

  return (
    <>
      {query.data?.length !== 0 && <CategoryChips filter={filter} onChange={setFilter} />}
      <QueryList
        // A new filter starts at the top.
        key={filter}
        query={query}
        items={buildDocumentList(documents, filter)}
        renderItem={renderItem}
        header={<UploadList shootId={shoot.id} />}
        skeleton={<SectionSkeleton />}
        empty={
          <DocumentsEmptyState
            hasDocuments={documents.length > 0}
            canUpload={canEditShootContent(shoot)}
            onUpload={() => setIsUploadOpen(true)}
            onShowAll={() => setFilter('all')}
          />
        }
      />
      <DocumentViewer overlays={overlays} />
      <DocumentMenu shoot={shoot} overlays={overlays} />
      {isUploadOpen && <UploadFlow shoot={shoot} onClose={() => setIsUploadOpen(false)} />}
    </>
  );
}
