import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { StateView } from '@/components/StateView';
import type { SearchResult } from '@/domain/locationSearch';
import { useFloatingBarClearance } from '@/hooks/useLayout';

import { useStagedItems } from '../hooks/useStagedItems';
import { SearchStart } from './SearchStart';
import { SuggestionRow } from './SuggestionRow';

/** The rows that fit above a phone's keyboard. */
const VISIBLE_ROW_COUNT = 7;

interface SuggestionListProps {
  query: string;
  search: (query: string) => SearchResult[];
  onSelect: (result: SearchResult) => void;
  onChooseQuery: (query: string) => void;
}

function getIndexKey(_result: SearchResult, index: number): string {
  return String(index);
}

export const SuggestionList = memo(function SuggestionList({
  query,
  search,
  onSelect,
  onChooseQuery,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation('map');
  const paddingBottom = useFloatingBarClearance();
  const listRef = useRef<FlatList<SearchResult>>(null);
  const results = useMemo(() => search(query), [query, search]);
  const stagedResults = useStagedItems(results, VISIBLE_ROW_COUNT, getIndexKey);
  const renderItem = useCallback(
    ({ item }: { item: SearchResult }) => <SuggestionRow result={item} onPress={onSelect} />,
    [onSelect],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={stagedResults}
      // Rows are reused by position, which is cheaper than mounting them on each keystroke.
      keyExtractor={getIndexKey}
      renderItem={renderItem}
      strictMode
      initialNumToRender={VISIBLE_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={
        query.trim() ? (
          <StateView
            illustration="search"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchMessage')}
          />
        ) : (
          <SearchStart onSelect={onSelect} onChooseQuery={onChooseQuery} />
        )
      }
    />
  );
});
