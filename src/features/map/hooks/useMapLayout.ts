import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgePadding, Size } from '@/domain/mercator';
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
  /** Clears the camera cutout of a phone in landscape. */
  sideInset: number;
  /** The top of the filter chips and the banner. */
  controlsTop: number;
  /** Sheet heights, in the order of `SHEET_INDEXES`. */
  snapPoints: number[];
  halfSheetTop: number;
  /** What the controls and the half-open sheet cover, and the size of the map between them. */
  padding: EdgePadding;
  visibleSize: Size;
  handleControlsLayout: (event: LayoutChangeEvent) => void;
}

export function useMapLayout(): MapLayout {
  const { height } = useWindowDimensions();
  const { listPaneWidth } = usePaneLayout();
  const insets = useSafeAreaInsets();
  const searchTop = insets.top + spacing.md;
  const sideInset = Math.max(insets.left, insets.right);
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
      sideInset,
      controlsTop,
      snapPoints: [collapsedHeight, halfHeight, expandedHeight],
      halfSheetTop: height - halfHeight,
      padding: { top, bottom: halfHeight, left: sideInset, right: sideInset },
      visibleSize: { width: listPaneWidth - 2 * sideInset, height: height - top - halfHeight },
      handleControlsLayout: ({ nativeEvent: { layout } }) => {
        // A screen that is not displayed reports a height of zero.
        if (layout.height > 0) setControlsHeight(layout.height);
      },
    };
  }, [collapsedHeight, controlsHeight, height, listPaneWidth, searchTop, sideInset]);
}
