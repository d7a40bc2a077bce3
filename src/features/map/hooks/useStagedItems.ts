import { useMemo } from 'react';

import { useTrailingValue } from '@/hooks/useTrailingValue';

/**
 * Applies a change of `items` to the first `visibleCount` rows at once, and to the other rows in a
 * background render. `getKey` is the list's key extractor.
 */
export function useStagedItems<Item>(
  items: Item[],
  visibleCount: number,
  getKey: (item: Item, index: number) => string,
): Item[] {
  const settledItems = useTrailingValue(items);

  return useMemo(() => {
    if (settledItems === items) return items;
    const visibleItems = items.slice(0, visibleCount);
    const visibleKeys = new Set(visibleItems.map(getKey));
    const staleItems = settledItems.filter((item, index) => !visibleKeys.has(getKey(item, index)));
    return [...visibleItems, ...staleItems].slice(0, items.length);
  }, [getKey, items, settledItems, visibleCount]);
}
