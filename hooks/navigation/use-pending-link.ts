import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { buildNavigationAction } from '@/lib/navigation/linking';
import { usePendingLinkStore } from '@/lib/navigation/pending-link-store';

/** Opens each pending link. Call it above the navigator, whose state must be set up first. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const path = usePendingLinkStore((state) => state.path);

  useEffect(() => {
    const action = path && buildNavigationAction(path);
    if (!action) return;
    navigation.dispatch(action);
    usePendingLinkStore.setState({ path: null });
  }, [navigation, path]);
}
