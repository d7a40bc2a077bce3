import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/Card';
import { StateView } from '@/components/StateView';
import type { PopularBook } from '@/domain/books';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/themes';

interface NoHoldersProps {
  book: PopularBook;
  regionName: string;
}

export function NoHolders({ book, regionName }: NoHoldersProps): ReactElement {
  const { t } = useTranslation('books');
  const state = book.holdingsCheckedOn === undefined ? 'unchecked' : 'none';

  async function copyTitle(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(book.title).catch(() => false);
    showToast({ message: t(isCopied ? 'detail.titleCopied' : 'detail.copyFailed') });
  }

  return (
    <StateView
      illustration={state === 'unchecked' ? 'search' : 'library'}
      title={t(`detail.${state}.title`)}
      message={t(`detail.${state}.message`, { region: regionName })}
      action={{ label: t('detail.copyTitle'), onPress: copyTitle }}
      style={[useCardStyles().card, styles.card]}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, marginHorizontal: spacing.screen },
});
