import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TradeAndRegionChips } from '@/components/catalog/trade-and-region-chips';
import { NetworkEmptyState } from '@/components/network/network-empty-state';
import { UserCard } from '@/components/network/user-card';
import { UserCardsSkeleton } from '@/components/network/user-cards-skeleton';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ChipRow } from '@/components/ui/chip';
import { QueryBanner } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SearchResultList } from '@/components/ui/search-result-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useNetworkFilters } from '@/hooks/network/use-network-filters';
import { useUserSearch } from '@/hooks/network/use-network-users';
import { NetworkScope } from '@/lib/api/generated/api.schemas';
import { hasActiveFilter } from '@/lib/query/search-filters';

export function NetworkScreen() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<NetworkScope>('everyone');
  const { searchText, filters, updateFilters, clearFilters } = useNetworkFilters();
  const query = useUserSearch(filters, scope);
  const scopeOptions = Object.values(NetworkScope).map((value) => ({
    value,
    label: t(`network.scopes.${value}.label`),
  }));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Network')} actions={<NotificationBell />} />
      <QueryBanner query={query} className="mx-4 mb-2 mt-1" />
      <View className="gap-2.5 px-4 pb-1.5 pt-1">
        <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
        <View className="flex-row">
          <SearchField
            placeholder={t('network.searchPlaceholder')}
            value={searchText}
            onChangeText={(q) => updateFilters({ q })}
          />
        </View>
      </View>
      <ChipRow>
        <TradeAndRegionChips filters={filters} onChange={updateFilters} />
      </ChipRow>
      <SearchResultList
        query={query}
        searchParams={{ filters, scope }}
        renderItem={(user) => <UserCard user={user} />}
        skeleton={<UserCardsSkeleton />}
        empty={
          <NetworkEmptyState
            scope={scope}
            hasFilters={hasActiveFilter(filters)}
            onClearFilters={clearFilters}
            onShowEveryone={() => setScope('everyone')}
          />
        }
      />
    </Screen>
  );
}
