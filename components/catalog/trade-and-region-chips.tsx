import { useTranslation } from 'react-i18next';

import { OptionFilterChip } from '@/components/ui/filter-chip';
import { useCatalogOptions } from '@/hooks/catalog/use-catalog-options';

interface TradeAndRegionFilters {
  trade: string[];
  region: string[];
}

interface TradeAndRegionChipsProps {
  filters: TradeAndRegionFilters;
  onChange: (changes: Partial<TradeAndRegionFilters>) => void;
}

/** The filters that Listings and Network share. Render it in a ChipRow. */
export function TradeAndRegionChips({ filters, onChange }: TradeAndRegionChipsProps) {
  const { t } = useTranslation();
  const { regionOptions, tradeOptions } = useCatalogOptions();
  return (
    <>
      <OptionFilterChip
        label={t('listings.filters.trade')}
        options={tradeOptions}
        values={filters.trade}
        onChange={(trade) => onChange({ trade })}
      />
      <OptionFilterChip
        label={t('listings.filters.region')}
        options={regionOptions}
        values={filters.region}
        onChange={(region) => onChange({ region })}
      />
    </>
  );
}
