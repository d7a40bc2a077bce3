import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Library } from '@/domain/library';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles, spacing } from '@/themes';

import { AppText } from './AppText';
import { LibraryCover } from './LibraryCover';
import { LibraryStatusText } from './LibraryStatusText';
import { Touchable } from './Touchable';

interface LibraryRowProps {
  library: Library;
  distanceMeters: number;
  isSelected?: boolean;
  /** Must keep its identity between renders, or every row re-renders. */
  onPress: (libraryId: string) => void;
}

/** A full-width list row, screen margins included. Its accessible name is its text. */
export const LibraryRow = memo(function LibraryRow({
  library,
  distanceMeters,
  isSelected = false,
  onPress,
}: LibraryRowProps): ReactElement {
  const styles = useStyles();
  const { localize, formatKinds, formatDistance } = useFormatters();

  return (
    <Touchable
      testID="library-row"
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() => onPress(library.id)}
    >
      <LibraryCover library={library} size={64} />
      <View style={styles.details}>
        <AppText variant="subheading">{localize(library.nameI18n)}</AppText>
        <View style={styles.factRow}>
          <AppText variant="caption" color="textMuted" style={styles.kinds}>
            {formatKinds(library)}
          </AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {formatDistance(distanceMeters)}
          </AppText>
        </View>
        <LibraryStatusText library={library} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  details: { flex: 1, gap: 2 },
  factRow: { flexDirection: 'row', gap: spacing.sm },
  kinds: { flex: 1 },
}));
