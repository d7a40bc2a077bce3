import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { StateView } from '@/components/StateView';
import type { SearchResult } from '@/domain/locationSearch';
import { useFloatingBarClearance } from '@/hooks/useLayout';

import { SearchStart } from './SearchStart';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionListProps {
  query: string;
  search: (query: string) => SearchResult[];
  onSelect: (result: SearchResult) => void;
  onChooseQuery: (query: string) => void;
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

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={results}
      // Rows are reused by position, which is cheaper than mounting them on each keystroke.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <SuggestionRow result={item} onPress={onSelect} />}
      initialNumToRender={8}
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
