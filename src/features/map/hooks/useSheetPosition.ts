import { useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_INDEXES } from './useMapLayout';

export interface SheetPosition {
  /** The sheet writes these two on every frame. */
  sheetTop: SharedValue<number>;
  animatedIndex: SharedValue<number>;
  /** The nearest of `SHEET_INDEXES`. */
  sheetIndex: number;
}

export function useSheetPosition(initialTop: number): SheetPosition {
  const sheetTop = useSharedValue(initialTop);
  const animatedIndex = useSharedValue<number>(SHEET_INDEXES.half);
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEXES.half);

  // The sheet's onChange misses a drag on the list that ends exactly on a snap point.
  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (index, previousIndex) => {
      // The index is -1 until the sheet is laid out.
      if (index >= 0 && index !== previousIndex) scheduleOnRN(setSheetIndex, index);
    },
  );

  return { sheetTop, animatedIndex, sheetIndex };
}
