import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/theme/use-colors';

/** Props for a RefreshControl that spins for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors['content-muted'],
    colors: [colors.content],
    progressBackgroundColor: colors.surface,
    onRefresh: () => {
      // An offline refetch stays paused, and would spin until the network returns.
      if (!onlineManager.isOnline()) return;
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
