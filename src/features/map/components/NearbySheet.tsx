import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { memo, type ReactElement, type RefObject, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LibraryRow } from '@/components/LibraryRow';
import { RowSeparator } from '@/components/Separator';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, MIN_TOUCH_TARGET, spacing } from '@/themes';

import { SHEET_INDEXES } from '../hooks/useMapLayout';
import type { NearbyLibrary } from '../hooks/useNearbyLibraries';
import { useStagedItems } from '../hooks/useStagedItems';
import { OutdatedChip } from './OutdatedChip';

/** The rows that a phone shows in the sheet. */
const VISIBLE_ROW_COUNTS = { half: 4, expanded: 8 };

interface NearbySheetProps {
  sheetRef: RefObject<BottomSheet | null>;
  sheetTop: SharedValue<number>;
  animatedIndex: SharedValue<number>;
  snapPoints: number[];
  isExpanded: boolean;
  title: string;
  libraries: NearbyLibrary[];
  selectedLibraryId: string | undefined;
  onLibraryPress: (libraryId: string) => void;
  onClearFilters: () => void;
}

function getLibraryKey({ item }: NearbyLibrary): string {
  return item.id;
}

export const NearbySheet = memo(function NearbySheet({
  sheetRef,
  sheetTop,
  animatedIndex,
  snapPoints,
  isExpanded,
  title,
  libraries,
  selectedLibraryId,
  onLibraryPress,
  onClearFilters,
}: NearbySheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const paddingBottom = useFloatingBarClearance();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const stagedLibraries = useStagedItems(
    libraries,
    isExpanded ? VISIBLE_ROW_COUNTS.expanded : VISIBLE_ROW_COUNTS.half,
    getLibraryKey,
  );
  const renderItem = useCallback(
    ({ item: { item, distanceMeters } }: { item: NearbyLibrary }) => (
      <LibraryRow
        library={item}
        distanceMeters={distanceMeters}
        isSelected={item.id === selectedLibraryId}
        onPress={onLibraryPress}
      />
    ),
    [onLibraryPress, selectedLibraryId],
  );

  // A new origin or filter starts the list over; a dataset refresh or a new day does not.
  const listIdentity = libraries.map(({ item }) => item.id).join();
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listIdentity]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animatedIndex={animatedIndex}
      animatedPosition={sheetTop}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      enableDynamicSizing={false}
      enableOverDrag={false}
      handleComponent={SheetHandle}
      index={SHEET_INDEXES.half}
      snapPoints={snapPoints}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        {libraries.length > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            style={styles.expandButton}
            onPress={() =>
              sheetRef.current?.snapToIndex(SHEET_INDEXES[isExpanded ? 'half' : 'expanded'])
            }
          >
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {t('list.nearest', { total: libraries.length })}
            </AppText>
            <Icon
              glyph={isExpanded ? ArrowDown01Icon : ArrowUp01Icon}
              size={16}
              color="textMuted"
            />
          </Touchable>
        )}
      </View>
      <OutdatedChip />
      <BottomSheetFlatList
        ref={listRef}
        testID="nearby-list"
        data={stagedLibraries}
        keyExtractor={getLibraryKey}
        renderItem={renderItem}
        strictMode
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={{ paddingBottom }}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <StateView
            illustration="search"
            message={t('list.empty')}
            action={{ label: t('list.clearFilters'), onPress: onClearFilters }}
            style={styles.empty}
          />
        }
      />
    </BottomSheet>
  );
});

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  // The border separates the dark sheet from the dark map. Its sides lie outside the pane.
  background: {
    borderColor: colors.border,
    borderWidth: 1,
    boxShadow: floatingShadow,
    marginHorizontal: -1,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
  expandButton: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  empty: { gap: spacing.xs, paddingVertical: 0 },
}));
