import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/query/use-debounced-value';

/** Named as the parameters of GET /users. */
export interface NetworkFilters {
  q: string;
  trade: string[];
  region: string[];
}

interface NetworkFilterState {
  /** The text in the search field. It becomes `filters.q` once typing pauses. */
  searchText: string;
  filters: NetworkFilters;
  updateFilters: (changes: Partial<NetworkFilters>) => void;
  clearFilters: () => void;
}

const EMPTY_FILTERS: NetworkFilters = { q: '', trade: [], region: [] };

export function useNetworkFilters(): NetworkFilterState {
  const [values, setValues] = useState(EMPTY_FILTERS);
  const debouncedText = useDebouncedValue(values.q.trim());
  return {
    searchText: values.q,
    filters: { ...values, q: debouncedText },
    updateFilters: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
    clearFilters: () => setValues(EMPTY_FILTERS),
  };
}
