import type { StatusTone } from '@/domain/openStatus';
import type { ThemeColors } from '@/themes';

/** Also indexed by a DaySchedule's `state`, which has the same three values. */
export const STATUS_COLORS = {
  open: 'statusOpen',
  closed: 'statusClosed',
  unknown: 'statusUnknown',
} as const satisfies Record<StatusTone, keyof ThemeColors>;
