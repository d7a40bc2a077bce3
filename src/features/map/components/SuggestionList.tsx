import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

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
  const listRef = useRef<ScrollView>(null);
  const results = useMemo(() => search(query), [query, search]);
  const stagedResults = useStagedItems(results, VISIBLE_ROW_COUNT, getIndexKey);

  useEffect(() => {
    listRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      {stagedResults.map((result, index) => (
        // Rows are reused by position, which is cheaper than mounting them on each keystroke.
        <SuggestionRow key={index} result={result} onPress={onSelect} />
      ))}
      {!query.trim() && <SearchStart onSelect={onSelect} onChooseQuery={onChooseQuery} />}
      {query.trim() !== '' && results.length === 0 && (
        <StateView
          illustration="search"
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        />
      )}
    </ScrollView>
  );
});
