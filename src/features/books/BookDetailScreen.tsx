import { type ReactElement, useCallback } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { BookDetail } from './BookDetail';

export function BookDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BookDetail'>): ReactElement {
  const openLibrary = useCallback(
    (libraryId: string) => navigation.navigate('LibraryDetail', { libraryId }),
    [navigation],
  );
  return (
    <BookDetail
      selection={route.params}
      isPushed
      onOpenLibrary={openLibrary}
      onClose={() => navigation.goBack()}
    />
  );
}
