import { useShallow } from 'zustand/react/shallow';

import type { Library } from '@/domain/library';
import { getOpenStatus, type OpenStatus } from '@/domain/openStatus';
import { useClockStore } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';

/** Re-renders the caller only when this library's status changes. */
export function useOpenStatus(library: Library): OpenStatus {
  const { publicHolidays } = useDataset();
  return useClockStore(useShallow(({ now }) => getOpenStatus(library, publicHolidays, now)));
}
