import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { BookSelection } from '@/domain/books';
import { joinParts } from '@/i18n/formatters';
import { spacing } from '@/themes';

import { useBookFormatters } from '../hooks/useBookFormatters';
import { BookCover, getCoverHeight } from './BookCover';
import { ShelfBoard } from './ShelfBoard';

const COVER_WIDTH = 132;

/** The scroll offset at which the title passes under the top bar. */
export const HERO_TITLE_OFFSET = getCoverHeight(COVER_WIDTH) + 64;

export function BookHero({ book, region, ageGroup, source }: BookSelection): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const edition = useBookFormatters().formatEdition(book);

  return (
    <View style={styles.hero}>
      <BookCover book={book} width={COVER_WIDTH} isOnShelf />
      <ShelfBoard style={styles.board} />
      <AppText variant="captionStrong" color="primary" style={styles.text}>
        {joinParts(
          source === 'sample' && t('detail.sample'),
          t(`common:regions.${region}`),
          t(`ageGroups.${ageGroup}`),
          t('rank', { rank: book.rank }),
        )}
      </AppText>
      <AppText role="heading" variant="title" style={[styles.text, styles.paragraph]}>
        {book.title}
      </AppText>
      {edition !== '' && (
        <AppText color="textMuted" style={[styles.text, styles.paragraph]}>
          {edition}
        </AppText>
      )}
      {book.author !== '' && (
        <AppText variant="bodyStrong" style={[styles.text, styles.paragraph]}>
          {book.author}
        </AppText>
      )}
      <AppText
        selectable
        variant="caption"
        color="textMuted"
        style={[styles.text, styles.paragraph]}
      >
        {joinParts(book.publisher, book.publicationYear, t('detail.isbn', { isbn: book.isbn }))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  board: { marginBottom: spacing.screen, width: COVER_WIDTH * 1.75 },
  text: { maxWidth: '100%', textAlign: 'center' },
  paragraph: { marginTop: spacing.xs },
});
