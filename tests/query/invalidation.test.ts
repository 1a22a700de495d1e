import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, invalidateKeys } from '@/lib/query/query-client';

test('invalidation during a first load ends with fresh data', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('stale').mockResolvedValue('fresh');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['calls'], queryFn }).subscribe(
    jest.fn(),
  );

  await invalidateKeys(queryClient, [['calls']]);

  expect(queryClient.getQueryData(['calls'])).toBe('fresh');
  unsubscribe();
});
