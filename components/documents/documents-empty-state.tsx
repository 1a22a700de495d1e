import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

interface DocumentsEmptyStateProps {
  /** True if the filter hides every document. */
  hasDocuments: boolean;
  canUpload: boolean;
  onUpload: () => void;
  onShowAll: () => void;
}

export function DocumentsEmptyState({
  hasDocuments,
  canUpload,
  onUpload,
  onShowAll,
}: DocumentsEmptyStateProps) {
  const { t } = useTranslation();
  if (hasDocuments) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('documents.empty.filterTitle')}
        message={t('documents.empty.filterMessage')}
        action={{ label: t('documents.empty.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="documents-outline"
      title={t('documents.empty.title')}
      message={t(canUpload ? 'documents.empty.editorMessage' : 'documents.empty.memberMessage')}
      action={canUpload ? { label: t('documents.upload.add'), onPress: onUpload } : undefined}
    />
  );
}
