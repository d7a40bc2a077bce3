import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import KidIcon from '@hugeicons/core-free-icons/KidIcon';
import ParkingAreaSquareIcon from '@hugeicons/core-free-icons/ParkingAreaSquareIcon';
import { memo, type ReactElement, startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IconGlyph } from '@/components/Icon';
import { LIBRARY_FILTERS, type LibraryFilter } from '@/domain/libraryFilters';
import { spacing } from '@/themes';

const FILTER_ICONS: Record<LibraryFilter, IconGlyph> = {
  openToday: Clock01Icon,
  children: KidIcon,
  parking: ParkingAreaSquareIcon,
};

interface FilterChipProps {
  filter: LibraryFilter;
  label: string;
  isSelected: boolean;
  onToggle: (filter: LibraryFilter) => void;
}

/** The chip changes at once, and the list and the pins follow. */
const FilterChip = memo(function FilterChip({
  filter,
  label,
  isSelected,
  onToggle,
}: FilterChipProps): ReactElement {
  const [isShownSelected, setIsShownSelected] = useOptimistic(isSelected);

  function toggleFilter(): void {
    startTransition(() => {
      setIsShownSelected(!isShownSelected);
      onToggle(filter);
    });
  }

  return (
    <Chip
      icon={FILTER_ICONS[filter]}
      label={label}
      isSelected={isShownSelected}
      onPress={toggleFilter}
    />
  );
});

interface FilterChipsProps {
  filters: LibraryFilter[];
  onToggle: (filter: LibraryFilter) => void;
}

/** Scrolls when the chips do not fit, because a second row would cover more of the map. */
export const FilterChips = memo(function FilterChips({
  filters,
  onToggle,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {LIBRARY_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          filter={filter}
          label={t(`filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onToggle={onToggle}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // No wider than the chips, so that the map beside them receives touches.
  scroller: { alignSelf: 'flex-start', flexGrow: 0, maxWidth: '100%' },
  row: { gap: 6, paddingHorizontal: spacing.lg },
});
