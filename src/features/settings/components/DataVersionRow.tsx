import LibraryIcon from '@hugeicons/core-free-icons/LibraryIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatasetRefresh } from '@/queries/useDatasetRefresh';
import { useDataset } from '@/stores/datasetStore';
import { showToast } from '@/stores/toastStore';

import { SettingsRow } from './SettingsRow';

/** The server numbers a dataset as `content version × 10000 + revision`. */
const REVISIONS_PER_VERSION = 10_000;

function formatDatasetVersion(version: number): string {
  return `${Math.floor(version / REVISIONS_PER_VERSION)}.${version % REVISIONS_PER_VERSION}`;
}

export function DataVersionRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { version, libraries } = useDataset();
  const { isOutdated, isRefreshing, refreshDataset } = useDatasetRefresh();
  const statusText = isOutdated
    ? t('common:dataOutdated')
    : t('data.current', { libraryCount: libraries.length });

  async function checkForUpdates(): Promise<void> {
    showToast({ message: t((await refreshDataset()) ? 'data.refreshed' : 'data.refreshFailed') });
  }

  return (
    <SettingsRow
      icon={LibraryIcon}
      label={t('data.version', { version: formatDatasetVersion(version) })}
      caption={isRefreshing ? t('data.checking') : statusText}
      captionColor={isOutdated ? 'statusUnknown' : 'textMuted'}
      trailingIcon={RefreshIcon}
      accessibilityHint={t('data.refresh')}
      aria-busy={isRefreshing}
      onPress={checkForUpdates}
    />
  );
}
