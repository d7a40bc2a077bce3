import { useMemo } from 'react';

import { filterByDate } from '@/domain/dateRange';
import { type IsoDate, toEpochDay } from '@/domain/koreanTime';
import type { Library, Program } from '@/domain/library';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { useNearbyEvents } from '@/queries/useNearbyEvents';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';

export interface Activities {
  /** Narrowed to `selectedDate`, earliest first. */
  programs: Program[];
  /** Narrowed to `selectedDate`, nearest first. Undefined while loading and after a failure. */
  events: NearbyEvent[] | undefined;
  eventsError: Error | null;
  retryEvents: () => void;
}

/** The library's programs and the events near it. */
export function useActivities(
  library: Library,
  selectedDate: IsoDate | null,
  queryOptions?: { shouldFetch: boolean },
): Activities {
  const today = useToday();
  const dataset = useDataset();
  const { data: allEvents, error: eventsError, refetch } = useNearbyEvents(library, queryOptions);

  const programs = useMemo(() => {
    const libraryPrograms = dataset.programs.filter(({ libraryId }) => libraryId === library.id);
    return filterByDate(libraryPrograms, today, selectedDate).sort(
      (first, second) => toEpochDay(first.startDate) - toEpochDay(second.startDate),
    );
  }, [dataset, library.id, today, selectedDate]);

  const events = useMemo(
    () => allEvents && filterByDate(allEvents, today, selectedDate),
    [allEvents, today, selectedDate],
  );

  return { programs, events, eventsError, retryEvents: refetch };
}
