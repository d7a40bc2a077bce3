import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/mercator';
import { useFloatingBarClearance, usePaneLayout } from '@/hooks/useLayout';
import { MIN_TOUCH_TARGET, spacing } from '@/themes';

export const SEARCH_FIELD_HEIGHT = 50;
export const SHEET_INDEXES = { collapsed: 0, half: 1, expanded: 2 } as const;

const SHEET_HEADER_HEIGHT = 56;
const HALF_SHEET_RATIO = 0.47;
/** The strip of map that stays above the expanded sheet, for the attribution. */
const ATTRIBUTION_STRIP_HEIGHT = 28;

export interface MapLayout {
  searchTop: number;
  /** The top of the filter chips and the banner. */
  controlsTop: number;
  /** Sheet heights, in the order of `SHEET_INDEXES`. */
  snapPoints: number[];
  halfSheetTop: number;
  /** What the controls and the half-open sheet cover, and the size of the map between them. */
  padding: { top: number; bottom: number };
  visibleSize: Size;
  handleControlsLayout: (event: LayoutChangeEvent) => void;
}

export function useMapLayout(): MapLayout {
  const { height } = useWindowDimensions();
  const { listPaneWidth } = usePaneLayout();
  const searchTop = useSafeAreaInsets().top + spacing.md;
  const collapsedHeight = useFloatingBarClearance() + SHEET_HEADER_HEIGHT;
  const [controlsHeight, setControlsHeight] = useState(MIN_TOUCH_TARGET);

  return useMemo(() => {
    const controlsTop = searchTop + SEARCH_FIELD_HEIGHT + spacing.xs;
    const top = controlsTop + controlsHeight;
    // The heights must stay ascending in a short window, such as a phone in landscape.
    const halfHeight = Math.max(Math.round(height * HALF_SHEET_RATIO), collapsedHeight + 1);
    const expandedHeight = Math.max(height - top - ATTRIBUTION_STRIP_HEIGHT, halfHeight + 1);
    return {
      searchTop,
      controlsTop,
      snapPoints: [collapsedHeight, halfHeight, expandedHeight],
      halfSheetTop: height - halfHeight,
      padding: { top, bottom: halfHeight },
      visibleSize: { width: listPaneWidth, height: height - top - halfHeight },
      handleControlsLayout: ({ nativeEvent: { layout } }) => {
        // A screen that is not displayed reports a height of zero.
        if (layout.height > 0) setControlsHeight(layout.height);
      },
    };
  }, [collapsedHeight, controlsHeight, height, listPaneWidth, searchTop]);
}
