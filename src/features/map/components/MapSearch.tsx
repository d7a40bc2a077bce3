import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput, View } from 'react-native';

import type { SearchResult } from '@/domain/locationSearch';
import { useBackAction } from '@/hooks/useBackAction';
import { addRecentSearch } from '@/stores/recentSearchStore';
import { createThemedStyles, spacing } from '@/themes';

import { useLocationSearch } from '../hooks/useLocationSearch';
import { SearchField } from './SearchField';
import { SuggestionList } from './SuggestionList';

interface MapSearchProps {
  top: number;
  sideInset: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: (result: SearchResult) => void;
}

/** The search field and, while open, its suggestions. It holds the query, so typing is local. */
export function MapSearch({
  top,
  sideInset,
  isOpen,
  onOpenChange,
  onSelect,
}: MapSearchProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so giving it a text means mounting a new one.
  const [preset, setPreset] = useState({ revision: 0, text: '' });
  const search = useLocationSearch(isOpen);
  // A keystroke interrupts the rendering of the previous one's suggestions.
  const listedQuery = useDeferredValue(query);
  const isListMounted = useDeferredValue(isOpen) && isOpen;

  const replaceField = useCallback((text: string) => {
    inputRef.current?.blur();
    setPreset(({ revision }) => ({ revision: revision + 1, text }));
    setQuery(text);
  }, []);

  const closeSearch = useCallback(() => {
    replaceField('');
    onOpenChange(false);
  }, [onOpenChange, replaceField]);

  const selectResult = useCallback(
    (result: SearchResult) => {
      closeSearch();
      onSelect(result);
      addRecentSearch(result);
    },
    [closeSearch, onSelect],
  );

  function selectFirstResult(): void {
    const results = search(query);
    if (results.length > 0) selectResult(results[0]);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    setQuery('');
  }

  useBackAction(useIsFocused() && isOpen, closeSearch);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        isOpen ? styles.open : styles.closed,
        { paddingTop: top, paddingHorizontal: sideInset },
      ]}
    >
      <SearchField
        key={preset.revision}
        inputRef={inputRef}
        initialText={preset.text}
        isOpen={isOpen}
        hasText={query !== ''}
        onChangeText={setQuery}
        onOpen={() => onOpenChange(true)}
        onClose={closeSearch}
        onClear={clearQuery}
        onSubmit={selectFirstResult}
      />
      {isListMounted && (
        <KeyboardAvoidingView behavior="padding" style={styles.panel}>
          <SuggestionList
            query={listedQuery}
            search={search}
            onSelect={selectResult}
            onChooseQuery={replaceField}
          />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  open: { backgroundColor: colors.background, gap: spacing.sm },
  closed: { pointerEvents: 'box-none' },
  panel: { flex: 1 },
}));
