import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { spacing } from '@/themes';

import { SHELF_BOOK_COUNT, SHELF_COLUMN_PADDING, useShelfLayout } from '../hooks/useShelfLayout';
import { getCoverHeight } from './BookCover';
import { ROW_COVER_WIDTH, ROW_RANK_WIDTH } from './BookRow';
import { SHELF_BOARD_HEIGHT } from './ShelfBoard';

const ROW_COUNT = 4;

export function RankingSkeleton(): ReactElement {
  const { coverWidth } = useShelfLayout();
  return (
    <Skeleton style={styles.container}>
      <View style={styles.shelf}>
        {Array.from({ length: SHELF_BOOK_COUNT }, (_, index) => (
          <View key={index} style={styles.column}>
            <View style={styles.shelfCover}>
              <SkeletonBlock width={coverWidth} height={getCoverHeight(coverWidth)} />
            </View>
            <SkeletonBlock width="85%" height={14} />
            <SkeletonBlock width="55%" height={12} />
          </View>
        ))}
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={ROW_COVER_WIDTH} height={getCoverHeight(ROW_COVER_WIDTH)} />
          <View style={styles.lines}>
            <SkeletonBlock width="65%" height={16} />
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="30%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen },
  shelf: { flexDirection: 'row', justifyContent: 'space-evenly', marginBottom: spacing.md },
  column: { gap: spacing.sm, padding: SHELF_COLUMN_PADDING },
  shelfCover: { marginBottom: SHELF_BOARD_HEIGHT + spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingLeft: ROW_RANK_WIDTH + spacing.sm,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
