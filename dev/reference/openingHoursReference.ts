/**
 * Translates a schedule into OpenStreetMap's syntax for opening_hours.js, the independent
 * implementation that the property test and the benchmark compare with. It needs TZ=Asia/Seoul.
 */
import OpeningHoursParser from 'opening_hours';

import type { DayHours, PublicHoliday } from '../../src/domain/library';
import type { OpeningHours } from '../../src/domain/schedule';

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatHours(hours: DayHours | undefined): string {
  if (!hours) {
    return '00:00-24:00 unknown';
  }
  const { open, close, breakTime } = hours;
  return breakTime ? `${open}-${breakTime.start},${breakTime.end}-${close}` : `${open}-${close}`;
}

function formatDateRule(dates: string[], modifier: string): string[] {
  const selectors = dates.map(
    (date) => `${date.slice(0, 4)} ${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(8)}`,
  );
  return selectors.length > 0 ? [`${selectors.join(',')} ${modifier}`] : [];
}

/** A later rule overrides an earlier one, so rules are listed from the lowest precedence. */
export function parseReference(
  library: OpeningHours,
  publicHolidays: readonly PublicHoliday[],
): OpeningHoursParser {
  const listHolidayDates = (kinds?: string[]): string[] =>
    publicHolidays.filter(({ kind }) => !kinds || kinds.includes(kind)).map(({ date }) => date);

  const rules = [
    ...WEEKDAYS.map((name, day) => `${name} ${formatHours(library.weeklyHours[day] ?? undefined)}`),
    ...formatDateRule(listHolidayDates(), formatHours(library.holidayHours)),
    ...WEEKDAYS.filter((_, day) => library.weeklyHours[day] === null).map((name) => `${name} off`),
    ...library.closingRules.flatMap(({ type, weekday = 0, nth, holidayKinds }) =>
      type === 'publicHoliday'
        ? formatDateRule(listHolidayDates(holidayKinds), 'off')
        : `${WEEKDAYS[weekday]}${type === 'nthWeekday' ? `[${nth}]` : ''} off`,
    ),
    ...formatDateRule(library.holidayClosures, 'off'),
    ...library.specialOpenings.flatMap((opening) =>
      formatDateRule([opening.date], formatHours(opening)),
    ),
  ];
  return new OpeningHoursParser(rules.join('; '));
}
