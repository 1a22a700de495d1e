import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Registers `overlayId` while the caller is mounted, and returns whether no other covers it. */
export function useIsTopmostOverlay(overlayId: string): boolean {
  useEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [overlayId]);
  return useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === overlayId);
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
