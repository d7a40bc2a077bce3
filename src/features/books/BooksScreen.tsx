import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPane } from '@/components/TwoPane';
import { LibraryDetail } from '@/features/library/LibraryDetail';

import { BookDetail } from './BookDetail';
import { RankingList } from './components/RankingList';
import { RegionSheet } from './components/RegionSheet';
import { useBooksScreen } from './hooks/useBooksScreen';

export function BooksScreen(): ReactElement {
  const { t } = useTranslation('books');
  const screen = useBooksScreen();
  const { selection, libraryId } = screen;
  const { isPending, data: ranking } = screen.rankingQuery;
  const isListEmpty = !isPending && !ranking?.books.length;

  function renderDetail(): ReactNode {
    if (!selection) {
      return null;
    }
    return libraryId === null ? (
      <BookDetail
        key={selection.book.isbn}
        selection={selection}
        onOpenLibrary={screen.openLibrary}
        onClose={screen.closeBook}
      />
    ) : (
      <LibraryDetail libraryId={libraryId} isPushed onClose={screen.closeLibrary} />
    );
  }

  return (
    <TwoPane
      detail={renderDetail()}
      emptyDetail={{
        illustration: 'books',
        title: isListEmpty ? undefined : t('emptyDetail.title'),
        message: t('emptyDetail.message'),
      }}
    >
      <RankingList
        filter={screen.filter}
        rankingQuery={screen.rankingQuery}
        selectedIsbn={selection?.book.isbn}
        onPressBook={screen.openBook}
        onChooseRegion={() => screen.setIsRegionSheetVisible(true)}
      />
      <RegionSheet
        isVisible={screen.isRegionSheetVisible}
        selectedRegion={screen.filter.region}
        onSelect={screen.selectRegion}
        onClose={() => screen.setIsRegionSheetVisible(false)}
      />
    </TwoPane>
  );
}
