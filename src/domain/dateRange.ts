import type { IsoDate } from './koreanTime';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function includesDate({ startDate, endDate }: DateRange, date: IsoDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the items that run on `selectedDate`, or without one, all that have not ended. */
export function filterByDate<Item extends DateRange>(
  items: readonly Item[],
  today: IsoDate,
  selectedDate: IsoDate | null,
): Item[] {
  return items.filter((item) =>
    selectedDate ? includesDate(item, selectedDate) : item.endDate >= today,
  );
}
