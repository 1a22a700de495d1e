import { create } from 'zustand';

import type { Genre, ListingSort, PositionKind } from '@/lib/api/generated/api.schemas';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

/** Named as the parameters of GET /listings. */
export interface ListingFilters {
  q: string;
  matches_only: boolean;
  trade: string[];
  region: string[];
  date_from?: string;
  date_to?: string;
  genre: Genre[];
  kind: PositionKind[];
  paid_only: boolean;
}

interface FilterState {
  /** The text in the search field. It becomes `filters.q` once typing pauses. */
  searchText: string;
  filters: ListingFilters;
  sort: ListingSort;
}

export const DEFAULT_SORT: ListingSort = 'newest';

const EMPTY_FILTERS: ListingFilters = {
  q: '',
  matches_only: false,
  trade: [],
  region: [],
  genre: [],
  kind: [],
  paid_only: false,
};

export const useFilterStore = create<FilterState>(() => ({
  searchText: '',
  filters: EMPTY_FILTERS,
  sort: DEFAULT_SORT,
}));

export function setSearchText(searchText: string): void {
  useFilterStore.setState({ searchText });
}

export function setSort(sort: ListingSort): void {
  useFilterStore.setState({ sort });
}

export function updateFilters(changes: Partial<ListingFilters>): void {
  useFilterStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function clearFilters(): void {
  useFilterStore.setState({ searchText: '', filters: EMPTY_FILTERS });
}

subscribeToSessionEnd(() => useFilterStore.setState(useFilterStore.getInitialState()));
