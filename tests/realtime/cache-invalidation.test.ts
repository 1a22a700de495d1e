import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/lib/query/query-client';
import { buildShootKey } from '@/lib/query/query-keys';
import { applySocketMessage } from '@/lib/realtime/cache-invalidation';

test('five messages during a fetch cause one more fetch', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const queryKey = buildShootKey('shoot-1', 'crew');
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'cached' });
  observer.subscribe(jest.fn());
  void observer.refetch();

  for (let messageCount = 0; messageCount < 5; messageCount += 1) {
    applySocketMessage(queryClient, { type: 'crew.changed', shoot_id: 'shoot-1' });
  }

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('after'));
  expect(queryFn).toHaveBeenCalledTimes(2);
});
