import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persister } from '@tanstack/query-persist-client-core';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';
import { buildAccountStorageKey } from '@/lib/session/account-storage';

type StoredQuery = DehydratedState['queries'][number];

// Android's AsyncStorage holds 6 MB in total, and cannot read back a value above 2 MB.
const MAX_TOTAL_LENGTH = 4_000_000;
const MAX_VALUE_LENGTH = 1_500_000;
const MAX_QUERY_COUNT = 300;
const MAX_PAGE_COUNT = 3;
// Evicted first, so that browsing never displaces what a crew needs on set.
const LOW_PRIORITY_ROOTS: unknown[] = [
  ...queryKeys.listings,
  ...queryKeys.network,
  ...queryKeys.profiles,
];

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery) => Number(LOW_PRIORITY_ROOTS.includes(query.queryKey[0]));
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function truncatePages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function serializeQuery(query: StoredQuery): string {
  const data = truncatePages(query.state.data);
  // Events were missed while the app was closed, so a restored query is always stale.
  const state = { ...query.state, data, status: 'success', error: null, isInvalidated: true };
  return JSON.stringify({ ...query, state });
}

/** Stores each query under its own key, and writes only the queries that changed. */
export function createQueryPersister(accountId: string): Persister {
  const keyPrefix = buildAccountStorageKey(accountId, 'query:');
  let storedEntries = new Map<string, { state: StoredQuery['state']; value: string }>();

  async function listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    persistClient: async ({ clientState }) => {
      const previousEntries = storedEntries;
      storedEntries = new Map();
      const changes: [string, string][] = [];
      let totalLength = 0;
      for (const query of clientState.queries.sort(compareByPriority).slice(0, MAX_QUERY_COUNT)) {
        const key = keyPrefix + query.queryHash;
        const previous = previousEntries.get(key);
        const { data, dataUpdatedAt } = query.state;
        const isUnchanged =
          previous &&
          previous.state.data === data &&
          previous.state.dataUpdatedAt === dataUpdatedAt;
        const value = isUnchanged ? previous.value : serializeQuery(query);
        if (value.length > Math.min(MAX_VALUE_LENGTH, MAX_TOTAL_LENGTH - totalLength)) continue;
        totalLength += value.length;
        storedEntries.set(key, { state: query.state, value });
        if (!isUnchanged) changes.push([key, value]);
      }
      const evictedKeys = [...previousEntries.keys()].filter((key) => !storedEntries.has(key));
      await Promise.all([
        ...evictedKeys.map((key) => AsyncStorage.removeItem(key)),
        ...changes.map(([key, value]) => AsyncStorage.setItem(key, value)),
      ]);
    },
    restoreClient: async () => {
      const queries: StoredQuery[] = [];
      for (const [key, value] of await AsyncStorage.multiGet(await listKeys())) {
        if (value === null) continue;
        const query = JSON.parse(value) as StoredQuery;
        storedEntries.set(key, { state: query.state, value });
        queries.push(query);
      }
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },
    removeClient: async () => AsyncStorage.multiRemove(await listKeys()),
  };
}
