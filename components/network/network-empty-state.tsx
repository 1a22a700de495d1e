import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { NetworkScope } from '@/lib/api/generated/api.schemas';

const SCOPE_ICONS = {
  everyone: 'people-outline',
  following: 'person-add-outline',
  worked_with: 'film-outline',
} as const;

interface NetworkEmptyStateProps {
  scope: NetworkScope;
  hasFilters: boolean;
  onClearFilters: () => void;
  onShowEveryone: () => void;
}

export function NetworkEmptyState({
  scope,
  hasFilters,
  onClearFilters,
  onShowEveryone,
}: NetworkEmptyStateProps) {
  const { t } = useTranslation();
  if (hasFilters) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('network.noMatches.title')}
        message={t('network.noMatches.message')}
        action={{ label: t('network.noMatches.action'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={SCOPE_ICONS[scope]}
      title={t(`network.scopes.${scope}.emptyTitle`)}
      message={t(`network.scopes.${scope}.emptyMessage`)}
      action={
        scope === 'everyone'
          ? undefined
          : { label: t('network.findPeople'), onPress: onShowEveryone }
      }
    />
  );
}
