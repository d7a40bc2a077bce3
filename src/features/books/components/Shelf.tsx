import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { PopularBook } from '@/domain/books';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '@/themes';

import { useBookFormatters } from '../hooks/useBookFormatters';
import { SHELF_COLUMN_PADDING, useShelfLayout } from '../hooks/useShelfLayout';
import { BookCover, getCoverHeight } from './BookCover';
import { SHELF_BOARD_HEIGHT, ShelfBoard } from './ShelfBoard';

interface ShelfProps {
  books: PopularBook[];
  selectedIsbn?: string;
  onPress: (book: PopularBook) => void;
}

const CAPTION_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT, numberOfLines: 2 };

/** The top of a ranking, with the covers facing out. */
export function Shelf({ books, selectedIsbn, onPress }: ShelfProps): ReactElement {
  const styles = useStyles();
  const { describeBook, formatHoldings, formatVolume } = useBookFormatters();
  const { columnWidth, coverWidth } = useShelfLayout();

  return (
    <View style={styles.shelf}>
      {books.map((book) => (
        <Touchable
          key={book.isbn}
          testID="ranked-book"
          aria-label={describeBook(book)}
          aria-selected={book.isbn === selectedIsbn}
          style={[
            styles.column,
            { width: columnWidth },
            book.isbn === selectedIsbn && styles.selectedColumn,
          ]}
          onPress={() => onPress(book)}
        >
          <BookCover book={book} width={coverWidth} isOnShelf />
          <View style={styles.caption}>
            <AppText variant="heading" color="primary" {...CAPTION_PROPS}>
              {book.rank}
            </AppText>
            <AppText variant="captionStrong" style={styles.title} {...CAPTION_PROPS}>
              {book.title}
            </AppText>
          </View>
          {book.volume !== undefined && (
            <AppText variant="smallStrong" color="textMuted" {...CAPTION_PROPS}>
              {formatVolume(book)}
            </AppText>
          )}
          <AppText variant="small" color="textMuted" {...CAPTION_PROPS}>
            {formatHoldings(book)}
          </AppText>
        </Touchable>
      ))}
      <ShelfBoard
        style={[styles.board, { top: SHELF_COLUMN_PADDING + getCoverHeight(coverWidth) }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shelf: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginBottom: spacing.sm,
    marginHorizontal: spacing.screen,
  },
  column: { borderRadius: radii.thumbnail, padding: SHELF_COLUMN_PADDING },
  selectedColumn: { backgroundColor: colors.primaryTint },
  board: { left: 0, position: 'absolute', right: 0 },
  caption: {
    alignItems: 'baseline',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 5,
    marginBottom: 2,
    marginTop: SHELF_BOARD_HEIGHT + spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
}));
