import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { addDays, type IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { getDaySchedule } from '@/domain/schedule';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { MIN_TOUCH_TARGET, spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { DateCell } from './DateCell';

const DAY_COUNT = 14;
const PADDING = spacing.md;

/** When the dates do not all fit, the last visible one is cut in half to show that they scroll. */
function getCellWidth(stripWidth: number): number {
  const fullWidth = (stripWidth - 2 * PADDING) / DAY_COUNT;
  if (fullWidth >= MIN_TOUCH_TARGET) {
    return fullWidth;
  }
  const visibleWidth = stripWidth - PADDING;
  const visibleCount = Math.floor(visibleWidth / MIN_TOUCH_TARGET - 0.5) + 0.5;
  return Math.max(MIN_TOUCH_TARGET, visibleWidth / visibleCount);
}

interface DateStripProps {
  library: Library;
  selectedDate: IsoDate | null;
  /** Receives null when the selected date is pressed again. */
  onSelect: (date: IsoDate | null) => void;
}

/** Not memoized: React 19.2 never updates a `useEffectEvent` callback inside `memo`. */
export function DateStrip({ library, selectedDate, onSelect }: DateStripProps): ReactElement {
  const { t } = useLibraryText();
  const { publicHolidays } = useDataset();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const cellWidth = getCellWidth(stripWidth);

  const days = useMemo(
    () =>
      Array.from({ length: DAY_COUNT }, (_, offset) =>
        getDaySchedule(library, publicHolidays, addDays(today, offset)),
      ),
    [library, publicHolidays, today],
  );

  const revealSelectedDate = useEffectEvent(() => {
    const cellEnd = (days.findIndex(({ date }) => date === selectedDate) + 1) * cellWidth;
    const x = cellEnd + 2 * PADDING - stripWidth;
    if (stripWidth > 0 && x > 0) {
      scrollRef.current?.scrollTo({ x, animated: false });
    }
  });
  useEffect(() => revealSelectedDate(), [stripWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('dates.label')}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.content, { width: DAY_COUNT * cellWidth + 2 * PADDING }]}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
      {days.map((day) => (
        <DateCell
          key={day.date}
          day={day}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          isHighlighted={day.date === (selectedDate ?? today)}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PADDING },
});
