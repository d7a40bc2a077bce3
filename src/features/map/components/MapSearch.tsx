import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, StyleSheet, type TextInput, View } from 'react-native';

import { StateView } from '@/components/StateView';
import type { SearchResult } from '@/domain/locationSearch';
import { useBackAction } from '@/hooks/useBackAction';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { addRecentSearch } from '@/stores/recentSearchStore';
import { createThemedStyles, spacing } from '@/themes';

import { useLocationSearch } from '../hooks/useLocationSearch';
import { SearchField } from './SearchField';
import { SearchStart } from './SearchStart';
import { SuggestionRow } from './SuggestionRow';

interface MapSearchProps {
  top: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: (result: SearchResult) => void;
}

/** The search field and, while open, its suggestions. It holds the query, so typing is local. */
export function MapSearch({ top, isOpen, onOpenChange, onSelect }: MapSearchProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const paddingBottom = useFloatingBarClearance();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<SearchResult>>(null);
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so giving it a text means mounting a new one.
  const [preset, setPreset] = useState({ revision: 0, text: '' });
  const search = useLocationSearch(isOpen);
  const results = useMemo(() => search(query), [query, search]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function replaceField(text: string): void {
    inputRef.current?.blur();
    setPreset(({ revision }) => ({ revision: revision + 1, text }));
    changeQuery(text);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeQuery('');
  }

  function closeSearch(): void {
    replaceField('');
    onOpenChange(false);
  }

  function selectResult(result: SearchResult): void {
    closeSearch();
    onSelect(result);
    addRecentSearch(result);
  }

  useBackAction(useIsFocused() && isOpen, closeSearch);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: top },
        isOpen ? styles.open : styles.closed,
      ]}
    >
      <SearchField
        key={preset.revision}
        inputRef={inputRef}
        initialText={preset.text}
        isOpen={isOpen}
        hasText={query !== ''}
        onChangeText={changeQuery}
        onOpen={() => onOpenChange(true)}
        onClose={closeSearch}
        onClear={clearQuery}
        onSubmit={() => results.length > 0 && selectResult(results[0])}
      />
      {isOpen && (
        <KeyboardAvoidingView behavior="padding" style={styles.panel}>
          <FlatList
            ref={listRef}
            data={results}
            // Rows are reused by position, which is cheaper than mounting them on each keystroke.
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => <SuggestionRow result={item} onPress={selectResult} />}
            initialNumToRender={8}
            maxToRenderPerBatch={4}
            windowSize={2}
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
                <SearchStart onSelect={selectResult} onChooseQuery={replaceField} />
              )
            }
          />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { gap: spacing.sm },
  open: { backgroundColor: colors.background },
  closed: { pointerEvents: 'box-none' },
  panel: { flex: 1 },
}));
