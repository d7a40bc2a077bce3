import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { useDatasetRefresh } from '@/queries/useDatasetRefresh';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/themes';

/** Starts the dataset check, and offers to repeat it while the last one has failed. */
export function OutdatedChip(): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const { isOutdated, isRefreshing, refreshDataset } = useDatasetRefresh();

  async function retryRefresh(): Promise<void> {
    showToast({ message: t((await refreshDataset()) ? 'refresh.succeeded' : 'refresh.failed') });
  }

  if (!isOutdated) return null;
  return (
    <Chip
      icon={CloudOffIcon}
      trailingIcon={RefreshIcon}
      label={t('common:dataOutdated')}
      accessibilityHint={t('common:actions.retry')}
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      style={styles.chip}
      onPress={retryRefresh}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginHorizontal: spacing.screen },
});
