import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useScrollToTop } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowSeparator } from '@/components/Separator';
import type { BookFilter, BookRanking, PopularBook } from '@/domain/books';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useIsOnline } from '@/queries/useIsOnline';
import { createThemedStyles, MAX_CONTENT_WIDTH } from '@/themes';

import { SHELF_BOOK_COUNT } from '../hooks/useShelfLayout';
import { BookRow } from './BookRow';
import { Footnote } from './Footnote';
import { RankingHeader } from './RankingHeader';
import { RankingPlaceholder } from './RankingPlaceholder';
import { Shelf } from './Shelf';

const INITIAL_ROW_COUNT = 6;

interface RankingListProps {
  filter: BookFilter;
  rankingQuery: UseQueryResult<BookRanking>;
  selectedIsbn?: string;
  onPressBook: (book: PopularBook) => void;
  onChooseRegion: () => void;
}

export function RankingList({
  filter,
  rankingQuery,
  selectedIsbn,
  onPressBook,
  onChooseRegion,
}: RankingListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('books');
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<PopularBook>>(null);
  useScrollToTop(listRef);

  const ranking = rankingQuery.data;
  const books = ranking?.books ?? [];
  const hasBooks = books.length > 0;
  const credit = ranking?.source ? t(`credits.${ranking.source}`) : ranking?.credit;

  return (
    <>
      <FlatList
        ref={listRef}
        data={books.slice(SHELF_BOOK_COUNT)}
        keyExtractor={(book) => book.isbn}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={[styles.content, { paddingBottom: useFloatingBarClearance() }]}
        renderItem={({ item }) => (
          <>
            <RowSeparator />
            <BookRow book={item} isSelected={item.isbn === selectedIsbn} onPress={onPressBook} />
          </>
        )}
        ListHeaderComponent={
          <>
            <RankingHeader filter={filter} ranking={ranking} onChooseRegion={onChooseRegion} />
            {hasBooks && !isOnline && (
              <Footnote icon={WifiDisconnected01Icon} text={t('offline')} />
            )}
            {hasBooks && (
              <Shelf
                books={books.slice(0, SHELF_BOOK_COUNT)}
                selectedIsbn={selectedIsbn}
                onPress={onPressBook}
              />
            )}
          </>
        }
        ListEmptyComponent={
          hasBooks ? null : (
            <RankingPlaceholder
              filter={filter}
              rankingQuery={rankingQuery}
              onChooseRegion={onChooseRegion}
            />
          )
        }
        ListFooterComponent={credit === undefined ? null : <Footnote text={credit} />}
      />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignSelf: 'center', flexGrow: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  statusBarBackground: {
    backgroundColor: colors.background,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 0,
  },
}));
