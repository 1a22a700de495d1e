import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';

import { createQueryPersister } from '@/lib/query/query-persister';

function buildPersistedClient(entries) {
  const queryClient = new QueryClient();
  for (const [key, data] of entries) queryClient.setQueryData(key, data);
  return { timestamp: 0, buster: '', clientState: dehydrate(queryClient) };
}

async function persistAndRestore(entries, restoringAccountId = 'account-1') {
  await createQueryPersister('account-1').persistClient(buildPersistedClient(entries));
  return (await createQueryPersister(restoringAccountId).restoreClient()).clientState.queries;
}

test('queries of another account are not restored', async () => {
  expect(await persistAndRestore([[['shoot'], 'data']], 'account-2')).toEqual([]);
});

test('listings are evicted before shoot data when storage is full', async () => {
  const largeValue = 'a'.repeat(1_400_000);

  const queries = await persistAndRestore([
    [['shoot', 1], largeValue],
    [['shoot', 2], largeValue],
    [['listings'], largeValue],
  ]);

  expect(queries.map((query) => query.queryKey[0])).toEqual(['shoot', 'shoot']);
});

test('infinite query is truncated to its first pages', async () => {
  const [query] = await persistAndRestore([
    [['listings'], { pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] }],
  ]);

  expect(query.state.data.pages).toEqual([1, 2, 3]);
});

test('unchanged query is not written again', async () => {
  const persister = createQueryPersister('account-1');
  const client = buildPersistedClient([[['shoot'], 'data']]);

  await persister.persistClient(client);
  await persister.persistClient(client);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});
