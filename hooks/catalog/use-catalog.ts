import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Catalog } from '@/lib/api/generated/api.schemas';
import { getCatalog } from '@/lib/api/generated/catalog';
import { queryKeys } from '@/lib/query/query-keys';

interface CatalogLookup extends Catalog {
  getTradeLabel: (tradeId: string) => string;
  getRegionLabel: (regionId: string | null) => string;
  /** "Brest, Brittany". */
  formatLocation: (city: string | null, regionId: string | null) => string;
}

const EMPTY_CATALOG: Catalog = { trades: [], regions: [], currencies: [] };
const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCatalogQuery(): UseQueryResult<Catalog> {
  return useQuery({
    queryKey: queryKeys.catalog,
    queryFn: () => getCatalog(),
    staleTime: STALE_TIME_MS,
  });
}

/** Trades and regions in the app's language. Signed-in screens render only once they are loaded. */
export function useCatalog(): CatalogLookup {
  const catalog = useCatalogQuery().data ?? EMPTY_CATALOG;
  const getRegionLabel = (regionId: string | null) =>
    catalog.regions.find(({ id }) => id === regionId)?.label ?? '';
  return {
    ...catalog,
    getTradeLabel: (tradeId) => catalog.trades.find(({ id }) => id === tradeId)?.label ?? '',
    getRegionLabel,
    formatLocation: (city, regionId) =>
      [city, regionId !== 'elsewhere' && getRegionLabel(regionId)].filter(Boolean).join(', '),
  };
}
