import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { KIND_TAGS } from '@/domain/library';
import type { SearchResult } from '@/domain/locationSearch';
import { useDataset } from '@/stores/datasetStore';
import { removeRecentSearch, useRecentSearchStore } from '@/stores/recentSearchStore';
import { spacing } from '@/themes';

import { SuggestionRow } from './SuggestionRow';

interface SearchStartProps {
  onSelect: (result: SearchResult) => void;
  onChooseQuery: (query: string) => void;
}

/** What the search shows before any text: the recent searches, and the kinds of library. */
export const SearchStart = memo(function SearchStart({
  onSelect,
  onChooseQuery,
}: SearchStartProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { libraries } = useDataset();
  const recentResults = useRecentSearchStore(({ results }) => results).filter(
    (result) => result.type !== 'library' || libraries.some(({ id }) => id === result.id),
  );
  const kindLabels = KIND_TAGS.filter((kind) =>
    libraries.some(({ kindTags }) => kindTags.includes(kind)),
  ).map((kind) => t(`common:kinds.${kind}`));

  return (
    <View>
      {recentResults.length > 0 && (
        <AppText role="heading" variant="subheading" style={styles.heading}>
          {t('search.recent')}
        </AppText>
      )}
      {recentResults.map((result) => (
        <SuggestionRow
          key={result.id}
          result={result}
          onPress={onSelect}
          onRemove={removeRecentSearch}
        />
      ))}
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {t('search.browseKinds')}
      </AppText>
      <View style={styles.kinds}>
        {kindLabels.map((label) => (
          <Chip key={label} label={label} onPress={() => onChooseQuery(label)} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs, marginHorizontal: spacing.screen, marginTop: spacing.lg },
  kinds: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.screen,
  },
});
