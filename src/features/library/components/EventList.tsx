import { type ReactElement, useDeferredValue } from 'react';

import type { NearbyEvent } from '@/domain/nearbyEvent';

import { EventRow } from './EventRow';

/** Enough to fill the tallest sheet. The rest render after the first frame. */
const INITIAL_ROW_COUNT = 10;

interface EventListProps {
  events: NearbyEvent[];
  onPress: (event: NearbyEvent) => void;
}

export function EventList({ events, onPress }: EventListProps): ReactElement[] {
  const rowCount = useDeferredValue(events.length, INITIAL_ROW_COUNT);
  return events
    .slice(0, rowCount)
    .map((event) => <EventRow key={event.id} event={event} onPress={onPress} />);
}
