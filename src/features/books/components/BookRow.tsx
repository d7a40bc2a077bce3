import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getHoldingsState, type PopularBook } from '@/domain/books';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '@/themes';

import { useBookFormatters } from '../hooks/useBookFormatters';
import { BookCover } from './BookCover';

export const ROW_COVER_WIDTH = 52;
export const ROW_RANK_WIDTH = 24;

interface BookRowProps {
  book: PopularBook;
  isSelected: boolean;
  /** Must keep its identity between renders, or every row re-renders. */
  onPress: (book: PopularBook) => void;
}

export const BookRow = memo(function BookRow({
  book,
  isSelected,
  onPress,
}: BookRowProps): ReactElement {
  const styles = useStyles();
  const { describeBook, formatEdition, formatHoldings } = useBookFormatters();

  return (
    <Touchable
      testID="ranked-book"
      aria-label={describeBook(book)}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() => onPress(book)}
    >
      <AppText
        variant="subheading"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.rank}
      >
        {book.rank}
      </AppText>
      <BookCover book={book} width={ROW_COVER_WIDTH} />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={2}>
          {book.title}
        </AppText>
        {[formatEdition(book), book.author].filter(Boolean).map((line, index) => (
          <AppText key={index} variant="caption" color="textMuted" numberOfLines={1}>
            {line}
          </AppText>
        ))}
        <AppText
          variant="caption"
          color={getHoldingsState(book) === 'held' ? 'primary' : 'textMuted'}
        >
          {formatHoldings(book)}
        </AppText>
      </View>
      <Icon glyph={ArrowRight01Icon} size={18} color="textMuted" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  rank: { minWidth: ROW_RANK_WIDTH },
  details: { flex: 1, marginLeft: spacing.sm },
}));
