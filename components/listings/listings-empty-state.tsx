import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { LinkButton } from '@/components/ui/link-button';
import { clearFilters, type ListingFilters } from '@/lib/listings/filter-store';
import { hasActiveFilter } from '@/lib/query/search-filters';

export function ListingsEmptyState({ filters }: { filters: ListingFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matchPrefsAction = {
    label: t('listings.empty.editMatchPrefs'),
    onPress: () => navigation.navigate('MatchPrefs'),
  };

  if (!hasActiveFilter(filters)) {
    return (
      <>
        <EmptyState
          icon="briefcase-outline"
          title={t('listings.empty.title')}
          message={t('listings.empty.message')}
          action={matchPrefsAction}
        />
        <LinkButton
          label={t('listings.empty.createShoot')}
          onPress={() => navigation.navigate('ShootEditor', {})}
          className="-mt-4"
        />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon="film-outline"
        title={t('listings.empty.filteredTitle')}
        message={t(
          filters.matches_only ? 'listings.empty.forYouMessage' : 'listings.empty.filteredMessage',
        )}
        action={{ label: t('listings.filters.clearAll'), onPress: clearFilters }}
      />
      {filters.matches_only && <LinkButton {...matchPrefsAction} className="-mt-4" />}
    </>
  );
}
