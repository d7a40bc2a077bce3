import { useState } from 'react';

export interface SheetItem<Item> {
  /** Outlives `isVisible`, so that the sheet keeps its content while it slides away. */
  item: Item | undefined;
  isVisible: boolean;
  open: (item: Item) => void;
  close: () => void;
}

export function useSheetItem<Item>(): SheetItem<Item> {
  const [state, setState] = useState<{ item?: Item; isVisible: boolean }>({ isVisible: false });
  return {
    item: state.item,
    isVisible: state.isVisible,
    open: (item) => setState({ item, isVisible: true }),
    close: () => setState(({ item }) => ({ item, isVisible: false })),
  };
}
