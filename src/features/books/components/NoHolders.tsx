import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/Card';
import { StateView } from '@/components/StateView';
import type { PopularBook } from '@/domain/books';
import { useCopyText } from '@/hooks/useCopyText';
import { spacing } from '@/themes';

interface NoHoldersProps {
  book: PopularBook;
  regionName: string;
}

export function NoHolders({ book, regionName }: NoHoldersProps): ReactElement {
  const { t } = useTranslation('books');
  const state = book.holdingsCheckedOn === undefined ? 'unchecked' : 'none';
  const copyText = useCopyText();

  return (
    <StateView
      illustration={state === 'unchecked' ? 'search' : 'library'}
      title={t(`detail.${state}.title`)}
      message={t(`detail.${state}.message`, { region: regionName })}
      action={{
        label: t('detail.copyTitle'),
        onPress: () => copyText(book.title, t('detail.titleCopied')),
      }}
      style={[useCardStyles().card, styles.card]}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, marginHorizontal: spacing.screen },
});
