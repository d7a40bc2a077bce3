import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorKind } from '@/api/client';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { getErrorMessageKey } from '@/components/RequestErrorView';
import { Sheet } from '@/components/Sheet';
import { EVENT_KINDS, type EventKind, type NearbyEvent } from '@/domain/nearbyEvent';
import { spacing } from '@/themes';

import type { Activities } from '../hooks/useActivities';
import type { DateSelection } from '../hooks/useDateSelection';
import type { Directions } from '../hooks/useDirections';
import { useLibraryText } from '../hooks/useLibraryText';
import { useSheetItem } from '../hooks/useSheetItem';
import { DateFilterChip } from './DateFilterChip';
import { EmptyCard } from './EmptyCard';
import { EventCarousel, EventSkeleton } from './EventCarousel';
import { EventList } from './EventList';
import { EventSheet } from './EventSheet';
import { Section } from './Section';

const PREVIEW_COUNT = 5;

type EventFilter = EventKind | 'all';

interface EventsPlaceholderProps {
  activities: Activities;
  dateSelection: DateSelection;
}

function EventsPlaceholder({ activities, dateSelection }: EventsPlaceholderProps): ReactElement {
  const { t, formatDate } = useLibraryText();
  const { events, eventsError, retryEvents } = activities;
  const { selectedDate, selectDate } = dateSelection;

  if (!events) {
    return eventsError ? (
      <EmptyCard
        illustration={getErrorKind(eventsError) === 'offline' ? 'offline' : 'error'}
        message={t(`common:${getErrorMessageKey(eventsError)}`)}
        action={{ label: t('common:actions.retry'), onPress: retryEvents }}
      />
    ) : (
      <EventSkeleton />
    );
  }
  return selectedDate ? (
    <EmptyCard
      illustration="events"
      message={t('events.emptyOnDate', { date: formatDate(selectedDate) })}
      action={{ label: t('dates.showAll'), onPress: () => selectDate(null) }}
    />
  ) : (
    <EmptyCard illustration="events" message={t('events.empty')} />
  );
}

interface EventsSectionProps extends EventsPlaceholderProps {
  onRequestDirections: Directions['requestDirections'];
}

export function EventsSection({
  activities,
  dateSelection,
  onRequestDirections,
}: EventsSectionProps): ReactElement {
  const { t } = useLibraryText();
  const eventSheet = useSheetItem<NearbyEvent>();
  const [isListVisible, setIsListVisible] = useState(false);
  const [pickedFilter, setPickedFilter] = useState<EventFilter>('all');
  const { events = [] } = activities;
  const { selectedDate, selectDate } = dateSelection;

  // The filter is offered only when both kinds are present, so it never leads to an empty list.
  const hasBothKinds = EVENT_KINDS.every((kind) => events.some((event) => event.kind === kind));
  const filter = hasBothKinds ? pickedFilter : 'all';
  const shownEvents = events.filter(({ kind }) => filter === 'all' || kind === filter);

  const filterChips = hasBothKinds && (
    <View role="radiogroup" aria-label={t('events.filterLabel')} style={styles.filters}>
      {(['all', ...EVENT_KINDS] as const).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`events.filters.${option}`)}
          isSelected={option === filter}
          onPress={() => setPickedFilter(option)}
        />
      ))}
    </View>
  );

  return (
    <Section testID="events" title={t('events.title')} note={t('events.radius')}>
      {events.length === 0 ? (
        <EventsPlaceholder activities={activities} dateSelection={dateSelection} />
      ) : (
        <>
          {(selectedDate || hasBothKinds) && (
            <View style={styles.filters}>
              {selectedDate && (
                <DateFilterChip date={selectedDate} onClear={() => selectDate(null)} />
              )}
              {filterChips}
            </View>
          )}
          <EventCarousel
            key={`${filter} ${selectedDate}`}
            events={shownEvents.slice(0, PREVIEW_COUNT)}
            onPress={eventSheet.open}
          />
        </>
      )}
      {shownEvents.length > PREVIEW_COUNT && (
        <Button
          variant="secondary"
          label={t('seeAll', { count: shownEvents.length })}
          onPress={() => setIsListVisible(true)}
        />
      )}
      <Sheet
        isVisible={isListVisible}
        title={t('events.title')}
        onClose={() => setIsListVisible(false)}
      >
        {filterChips}
        <EventList events={shownEvents} onPress={eventSheet.open} />
      </Sheet>
      {eventSheet.item && (
        <EventSheet
          event={eventSheet.item}
          isVisible={eventSheet.isVisible}
          onRequestDirections={onRequestDirections}
          onClose={eventSheet.close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  filters: { columnGap: spacing.sm, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
});
