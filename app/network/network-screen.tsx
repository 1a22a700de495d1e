import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetworkEmptyState } from '@/components/network/network-empty-state';
import { UserCard } from '@/components/network/user-card';
import { UserCardsSkeleton } from '@/components/network/user-cards-skeleton';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { ChipRow } from '@/components/ui/chip';
import { OptionFilterChip } from '@/components/ui/filter-chip';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import { useUserSearch } from '@/hooks/network/use-network-users';
import { useDebouncedValue } from '@/hooks/query/use-debounced-value';
import { NetworkScope } from '@/lib/api/generated/api.schemas';

export function NetworkScreen() {
  const { t } = useTranslation();
  const { regionOptions, tradeOptions } = useCatalogOptions();
  const [scope, setScope] = useState<NetworkScope>('everyone');
  const [searchText, setSearchText] = useState('');
  const [trades, setTrades] = useState<string[]>([]);
  const [regions, setRegions] = useState<string[]>([]);
  const params = { scope, q: useDebouncedValue(searchText.trim()), trade: trades, region: regions };
  const query = useUserSearch(params);
  const scopeOptions = Object.values(NetworkScope).map((value) => ({
    value,
    label: t(`network.scopes.${value}.label`),
  }));

  function clearFilters(): void {
    setSearchText('');
    setTrades([]);
    setRegions([]);
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Network')} actions={<NotificationBell />} />
      <View className="gap-2.5 px-4 pb-1.5 pt-1">
        <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
        <View className="flex-row">
          <SearchField
            placeholder={t('network.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      </View>
      <ChipRow>
        <OptionFilterChip
          label={t('network.trade')}
          options={tradeOptions}
          values={trades}
          onChange={setTrades}
        />
        <OptionFilterChip
          label={t('network.region')}
          options={regionOptions}
          values={regions}
          onChange={setRegions}
        />
      </ChipRow>
      <QueryList
        // Each search starts at the top of its results.
        key={JSON.stringify(params)}
        query={query}
        items={query.data}
        renderItem={(user) => <UserCard user={user} />}
        skeleton={<UserCardsSkeleton />}
        empty={
          <NetworkEmptyState
            scope={scope}
            hasFilters={params.q !== '' || trades.length > 0 || regions.length > 0}
            onClearFilters={clearFilters}
            onShowEveryone={() => setScope('everyone')}
          />
        }
      />
    </Screen>
  );
}
