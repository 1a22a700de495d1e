import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { RadioSheet } from '@/components/ui/radio-sheet';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/query/use-debounced-value';
import { ListingSort } from '@/lib/api/generated/api.schemas';
import { setSearchText, setSort, updateFilters, useFilterStore } from '@/lib/listings/filter-store';

/** The only subscriber to `searchText`, so a keystroke renders nothing else. */
export function ListingSearchBar({ sort }: { sort: ListingSort }) {
  const { t } = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const searchText = useFilterStore((state) => state.searchText);
  const isTyping = useDebouncedValue(searchText) !== searchText;

  useEffect(() => {
    if (!isTyping) updateFilters({ q: searchText.trim() });
  }, [isTyping, searchText]);

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <SearchField
        placeholder={t('listings.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <IconButton
        icon="swap-vertical-outline"
        label={`${t('listings.sortBy')}, ${t(`listings.sorts.${sort}`)}`}
        onPress={() => setIsSortSheetOpen(true)}
      />
      {isSortSheetOpen && (
        <RadioSheet
          title={t('listings.sortBy')}
          options={Object.values(ListingSort).map((value) => ({
            value,
            label: t(`listings.sorts.${value}`),
          }))}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}
