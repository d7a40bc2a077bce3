import { create } from 'zustand';

import type { Unsubscribe } from '@/adapters/types';

/** The visible modal sheets, topmost last. */
const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns a function that removes `sheetId` again. */
export function registerSheet(sheetId: string): Unsubscribe {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}

/** Returns whether a sheet lies over `sheetId` or, without one, over the screens. */
export function useIsCoveredBySheet(sheetId?: string): boolean {
  return useSheetStore(({ sheetIds }) => sheetIds.length > 0 && sheetIds.at(-1) !== sheetId);
}
