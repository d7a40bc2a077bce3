import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RequestErrorView } from '@/components/RequestErrorView';
import { StateView } from '@/components/StateView';
import type { BookFilter, BookRanking } from '@/domain/books';

import { RankingSkeleton } from './RankingSkeleton';

interface RankingPlaceholderProps {
  filter: BookFilter;
  rankingQuery: UseQueryResult<BookRanking>;
  onChooseRegion: () => void;
}

/** Stands in for a ranking that is loading, has failed to load or does not exist yet. */
export function RankingPlaceholder({
  filter,
  rankingQuery,
  onChooseRegion,
}: RankingPlaceholderProps): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const { isPending, isLoadingError, error, refetch } = rankingQuery;

  if (isPending) {
    return <RankingSkeleton />;
  }
  if (isLoadingError) {
    return <RequestErrorView error={error} style={styles.state} onRetry={refetch} />;
  }
  return (
    <StateView
      illustration="search"
      title={t('noRanking.title')}
      message={t('noRanking.message', { region: t(`common:regions.${filter.region}`) })}
      action={{ label: t('region.change'), onPress: onChooseRegion }}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
