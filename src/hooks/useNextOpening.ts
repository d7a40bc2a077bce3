import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { findNextOpenDay } from '@/domain/schedule';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';

/** Returns the opening after `closedDate`, as "Opens Tue 09:00". A past or null date has none. */
export function useNextOpening(library: Library, closedDate: IsoDate | null): string | undefined {
  const { formatNextOpening } = useFormatters();
  const { publicHolidays } = useDataset();
  const today = useToday();
  if (closedDate === null || closedDate < today) {
    return undefined;
  }
  const day = findNextOpenDay(library, publicHolidays, closedDate);
  return day && formatNextOpening(day.date, day.hours.open, today);
}
