import { useState } from 'react';

import type { IsoDate } from '@/domain/koreanTime';
import { useToday } from '@/stores/clockStore';

export interface DateSelection {
  /** Null until the user picks a date, and again once that date has passed. */
  selectedDate: IsoDate | null;
  selectDate: (date: IsoDate | null) => void;
}

export function useDateSelection(initialDate?: IsoDate): DateSelection {
  const today = useToday();
  const [pickedDate, selectDate] = useState(initialDate ?? null);
  return { selectedDate: pickedDate && pickedDate >= today ? pickedDate : null, selectDate };
}
