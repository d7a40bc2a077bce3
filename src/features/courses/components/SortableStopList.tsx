import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getStopKey, type Stop } from '@/domain/course';
import type { Leg } from '@/domain/courseLegs';
import type { IsoDate } from '@/domain/koreanTime';
import { MIN_TOUCH_TARGET, spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';
import { LegRow } from './LegRow';
import { StopCard } from './StopCard';

/** The callbacks must keep their identity, or typing the title re-renders every stop. */
interface SortableStopListProps {
  stops: Stop[];
  legs: readonly Leg[];
  date?: IsoDate;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onSelect: (stop: Stop) => void;
  onRemove: (stop: Stop) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The drag handle is hidden from screen readers: a stop's sheet has Move up and Move down. */
export const SortableStopList = memo(function SortableStopList({
  stops,
  legs,
  date,
  scrollRef,
  onSelect,
  onRemove,
  onMove,
}: SortableStopListProps): ReactElement {
  const { t } = useTranslation('courses');
  const { formatStopName } = useCourseFormatters();
  const [isDragging, setIsDragging] = useState(false);

  function renderStop({ item: stop, index }: { item: Stop; index: number }): ReactElement {
    const leg = legs.at(index);
    return (
      <View>
        <StopCard stop={stop} index={index} date={date} onPress={() => onSelect(stop)}>
          <IconButton
            icon={Cancel01Icon}
            color="textMuted"
            label={t('stop.remove', { name: formatStopName(stop) })}
            onPress={() => onRemove(stop)}
          />
          {stops.length > 1 && (
            <Sortable.Handle style={styles.handle}>
              <View testID="drag-handle" aria-hidden>
                <Icon glyph={DragDropVerticalIcon} color="textMuted" strokeWidth={2.6} />
              </View>
            </Sortable.Handle>
          )}
        </StopCard>
        <View style={[styles.gap, isDragging && styles.hidden]}>{leg && <LegRow leg={leg} />}</View>
      </View>
    );
  }

  return (
    <Sortable.Grid
      data={stops}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      scrollableRef={scrollRef}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      customHandle
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      hapticsEnabled
      inactiveItemOpacity={0.7}
      overDrag="vertical"
      onDragStart={() => setIsDragging(true)}
      onDragEnd={({ fromIndex, toIndex }) => {
        setIsDragging(false);
        onMove(fromIndex, toIndex);
      }}
    />
  );
});

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: spacing.xs,
    width: MIN_TOUCH_TARGET,
  },
  gap: { minHeight: spacing.xs },
  hidden: { opacity: 0 },
});
