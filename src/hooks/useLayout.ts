import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '@/domain/mercator';
import { spacing } from '@/themes';

const WIDE_MIN_WIDTH = 680;
/** Keeps a phone in landscape, which is wide but short, on one pane. */
const WIDE_MIN_HEIGHT = 500;
const LIST_PANE = { widthRatio: 0.44, minWidth: 340, maxWidth: 520 };

export const FLOATING_BAR_HEIGHT = 62;

export interface PaneLayout {
  isWide: boolean;
  /** The left pane's width on a wide screen, and otherwise the window's. */
  listPaneWidth: number;
}

export function usePaneLayout(): PaneLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;
  const preferredWidth = Math.round(width * LIST_PANE.widthRatio);
  const paneWidth = clampValue(preferredWidth, LIST_PANE.minWidth, LIST_PANE.maxWidth);
  return { isWide, listPaneWidth: isWide ? paneWidth : width };
}

/** Returns the distance from the window's bottom edge to a floating bar. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that keeps content clear of the tab bar or an action bar. */
export function useFloatingBarClearance(): number {
  return useFloatingBarOffset() + FLOATING_BAR_HEIGHT + spacing.md;
}
