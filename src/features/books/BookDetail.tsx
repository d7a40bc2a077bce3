import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LibraryRow } from '@/components/LibraryRow';
import { SectionTitle } from '@/components/SectionTitle';
import { RowSeparator } from '@/components/Separator';
import type { BookSelection } from '@/domain/books';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles, MAX_CONTENT_WIDTH, spacing } from '@/themes';

import { BookHero } from './components/BookHero';
import { BookTopBar } from './components/BookTopBar';
import { Footnote } from './components/Footnote';
import { NoHolders } from './components/NoHolders';
import { useHolders } from './hooks/useHolders';

interface BookDetailProps {
  selection: BookSelection;
  /** On the stack, the corner button is a back arrow. In a pane, it closes the pane. */
  isPushed?: boolean;
  onOpenLibrary: (libraryId: string) => void;
  onClose: () => void;
}

export function BookDetail({
  selection,
  isPushed = false,
  onOpenLibrary,
  onClose,
}: BookDetailProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['books', 'common']);
  const { formatFullDate } = useFormatters();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const { book, region, source } = selection;
  const holders = useHolders(book);
  const hasHolders = holders.length > 0;
  const regionName = t(`common:regions.${region}`);
  const holdingsNote = book.holdingsCheckedOn
    ? t('detail.checkedOn', { date: formatFullDate(book.holdingsCheckedOn) })
    : t('detail.regionUnchecked', { region: regionName });

  return (
    <View testID="book-detail" style={styles.page}>
      <BookTopBar
        title={book.title}
        scrollOffset={scrollOffset}
        isPushed={isPushed}
        onClose={onClose}
      />
      <Animated.FlatList
        data={holders}
        keyExtractor={({ item }) => item.id}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        renderItem={({ item: { item: library, distanceMeters } }) => (
          <LibraryRow library={library} distanceMeters={distanceMeters} onPress={onOpenLibrary} />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <>
            <BookHero {...selection} />
            {hasHolders && (
              <SectionTitle
                title={t('detail.holders')}
                note={
                  holders.length === 1
                    ? t('detail.singleHolder')
                    : t('detail.nearestFirst', { count: holders.length })
                }
                style={styles.sectionTitle}
              />
            )}
          </>
        }
        ListEmptyComponent={<NoHolders book={book} regionName={regionName} />}
        ListFooterComponent={
          <>
            {hasHolders && <Footnote text={holdingsNote} />}
            {source && <Footnote text={t(`credits.${source}`)} />}
          </>
        }
        onScroll={handleScroll}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background, flex: 1 },
  content: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  sectionTitle: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
}));
