import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { BookFilter, BookRanking, BookSelection, PopularBook } from '@/domain/books';
import type { Region } from '@/domain/library';
import { useBackAction } from '@/hooks/useBackAction';
import { usePaneLayout } from '@/hooks/useLayout';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { useDetailPane } from '@/navigation/useDetailPane';
import { useBookRanking } from '@/queries/useBookRanking';
import { setBookRegion, useBookFilter } from '@/stores/bookFilterStore';

export interface BooksScreenState {
  filter: BookFilter;
  selectRegion: (region: Region) => void;
  rankingQuery: UseQueryResult<BookRanking>;
  selection: BookSelection | null;
  openBook: (book: PopularBook) => void;
  closeBook: () => void;
  /** The library that covers the book in the right pane. */
  libraryId: string | null;
  openLibrary: (libraryId: string) => void;
  closeLibrary: () => void;
  isRegionSheetVisible: boolean;
  setIsRegionSheetVisible: (isVisible: boolean) => void;
}

export function useBooksScreen(): BooksScreenState {
  const navigation = useNavigation();
  const { isWide } = usePaneLayout();
  const runWrite = useStorageWrite();
  const filter = useBookFilter();
  const rankingQuery = useBookRanking(filter);
  const source = rankingQuery.data?.source;
  const { selection, openDetail, closeDetail } = useDetailPane('BookDetail');
  const [libraryId, setLibraryId] = useState<string | null>(null);
  const [isRegionSheetVisible, setIsRegionSheetVisible] = useState(false);

  const openBook = useCallback(
    (book: PopularBook) => {
      setLibraryId(null);
      openDetail({ ...filter, book, source });
    },
    [filter, openDetail, source],
  );

  const closeLibrary = (): void => setLibraryId(null);
  useBackAction(useIsFocused() && selection !== null && libraryId !== null, closeLibrary);

  // When the device folds, useDetailPane pushes the book, and its library goes on top.
  const pushLibrary = useEffectEvent(() => {
    const topRoute = navigation.getParent()?.getState()?.routes.at(-1);
    if (!isWide && libraryId !== null && topRoute?.name === 'BookDetail') {
      navigation.navigate('LibraryDetail', { libraryId });
    }
  });
  useEffect(() => pushLibrary(), [isWide]);

  // The stack then owns the library, which must not reappear in the pane after it is closed.
  useEffect(
    () => (isWide ? undefined : navigation.addListener('blur', () => setLibraryId(null))),
    [isWide, navigation],
  );

  return {
    filter,
    selectRegion: (region) => runWrite(() => setBookRegion(region)),
    rankingQuery,
    selection,
    openBook,
    closeBook: closeDetail,
    libraryId,
    openLibrary: setLibraryId,
    closeLibrary,
    isRegionSheetVisible,
    setIsRegionSheetVisible,
  };
}
