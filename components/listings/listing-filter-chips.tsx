import { useTranslation } from 'react-i18next';

import { TradeAndRegionChips } from '@/components/catalog/trade-and-region-chips';
import { DateFilterSheet } from '@/components/listings/date-filter-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FilterChip, OptionFilterChip } from '@/components/ui/filter-chip';
import { RadioSheet } from '@/components/ui/radio-sheet';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';
import type { Genre, PositionKind } from '@/lib/api/generated/api.schemas';
import { formatDateFilter } from '@/lib/listings/date-filter';
import { type ListingFilters, updateFilters } from '@/lib/listings/filter-store';

const KIND_CHOICES = ['all', 'job', 'casting'] as const;

export function ListingFilterChips({ filters }: { filters: ListingFilters }) {
  const { t } = useTranslation();
  const { genreOptions } = useCatalogOptions();
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        icon={filters.matches_only ? 'sparkles' : 'sparkles-outline'}
        label={t('listings.filters.forYou')}
        isSelected={filters.matches_only}
        onPress={() => updateFilters({ matches_only: !filters.matches_only })}
      />
      <TradeAndRegionChips filters={filters} onChange={updateFilters} />
      <FilterChip
        label={t('listings.filters.dates')}
        valueText={formatDateFilter(filters)}
        onClear={() => updateFilters({ date_from: undefined, date_to: undefined })}
        renderSheet={(closeSheet) => (
          <DateFilterSheet value={filters} onChange={updateFilters} onClose={closeSheet} />
        )}
      />
      <OptionFilterChip
        label={t('listings.filters.genre')}
        options={genreOptions}
        values={filters.genre}
        onChange={(genre) => updateFilters({ genre: genre as Genre[] })}
      />
      <KindFilterChip kind={filters.kind[0]} />
      <Chip
        role="checkbox"
        icon={filters.paid_only ? 'checkmark' : 'cash-outline'}
        label={t('listings.filters.paidOnly')}
        isSelected={filters.paid_only}
        onPress={() => updateFilters({ paid_only: !filters.paid_only })}
      />
    </ChipRow>
  );
}

function KindFilterChip({ kind }: { kind: PositionKind | undefined }) {
  const { t } = useTranslation();
  const label = t('listings.filters.kind');
  return (
    <FilterChip
      label={label}
      valueText={kind && t(`listings.kindFilters.${kind}`)}
      onClear={() => updateFilters({ kind: [] })}
      renderSheet={(closeSheet) => (
        <RadioSheet
          title={label}
          options={KIND_CHOICES.map((value) => ({
            value,
            label: t(`listings.kindFilters.${value}`),
          }))}
          value={kind ?? 'all'}
          onChange={(value) => updateFilters({ kind: value === 'all' ? [] : [value] })}
          onClose={closeSheet}
        />
      )}
    />
  );
}
