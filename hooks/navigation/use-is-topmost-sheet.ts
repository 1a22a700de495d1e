import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Registers the calling sheet while it is mounted, and returns whether no other covers it. */
export function useIsTopmostSheet(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStackStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return useSheetStackStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
}
