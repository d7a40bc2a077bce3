import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IsoDate } from '@/domain/koreanTime';

import { useLibraryText } from '../hooks/useLibraryText';

interface DateFilterChipProps {
  date: IsoDate;
  onClear: () => void;
}

/** Shows which date a list is narrowed to, since the date strip is off the screen by then. */
export function DateFilterChip({ date, onClear }: DateFilterChipProps): ReactElement {
  const { t, formatDate } = useLibraryText();
  return (
    <Chip
      icon={Calendar03Icon}
      trailingIcon={Cancel01Icon}
      label={formatDate(date)}
      aria-label={`${formatDate(date)}, ${t('dates.showAll')}`}
      style={styles.chip}
      onPress={onClear}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
