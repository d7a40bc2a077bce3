import { usePaneLayout } from '@/hooks/useLayout';
import { MAX_CONTENT_WIDTH, spacing } from '@/themes';

export const SHELF_BOOK_COUNT = 3;
export const SHELF_COLUMN_PADDING = spacing.sm;

const MAX_COVER_WIDTH = 140;

export function useShelfLayout(): { columnWidth: number; coverWidth: number } {
  const contentWidth = Math.min(usePaneLayout().listPaneWidth, MAX_CONTENT_WIDTH);
  const availableWidth = Math.floor((contentWidth - 2 * spacing.screen) / SHELF_BOOK_COUNT);
  const coverWidth = Math.min(availableWidth - 2 * SHELF_COLUMN_PADDING, MAX_COVER_WIDTH);
  return { columnWidth: coverWidth + 2 * SHELF_COLUMN_PADDING, coverWidth };
}
