import { useTranslation } from 'react-i18next';

import { type BookRanking, getHoldingsState, type PopularBook } from '@/domain/books';
import type { DateRange } from '@/domain/dateRange';
import { getDateParts, type IsoDate, toEpochDay } from '@/domain/koreanTime';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';

/** A period that began longer ago than this could be mistaken for the current year's. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export interface BookFormatters {
  /** "Most borrowed, Dec 1–31" */
  formatSubtitle: (ranking: BookRanking | undefined, today: IsoDate) => string;
  /** "Vol. 2" */
  formatVolume: (book: PopularBook) => string | undefined;
  /** "Vol. 2 · A subtitle", or an empty string. */
  formatEdition: (book: PopularBook) => string;
  /** "At 3 libraries", "Not checked" */
  formatHoldings: (book: PopularBook) => string;
  /** The accessible name of a book in a ranking. */
  describeBook: (book: PopularBook) => string;
}

export function useBookFormatters(): BookFormatters {
  const { t } = useTranslation('books');
  const { formatMonthDay, formatFullDate } = useFormatters();

  function formatPeriod({ startDate, endDate }: DateRange, today: IsoDate): string {
    if (toEpochDay(today) - toEpochDay(startDate) > MAX_DAYS_WITHOUT_YEAR) {
      return t('period.range', { start: formatFullDate(startDate), end: formatFullDate(endDate) });
    }
    const start = formatMonthDay(startDate);
    const { month, day: endDay } = getDateParts(endDate);
    return month === getDateParts(startDate).month
      ? t('period.sameMonth', { start, endDay })
      : t('period.range', { start, end: formatMonthDay(endDate) });
  }

  const formatVolume = ({ volume }: PopularBook): string | undefined =>
    volume && t('volume', { volume });
  const formatEdition = (book: PopularBook): string => joinParts(formatVolume(book), book.subtitle);
  const formatHoldings = (book: PopularBook): string =>
    t(`holdings.${getHoldingsState(book)}`, { count: book.holdingLibraryIds.length });

  return {
    formatVolume,
    formatEdition,
    formatHoldings,
    formatSubtitle: (ranking, today) =>
      ranking?.period
        ? t(ranking.source === 'sample' ? 'subtitle.sample' : 'subtitle.period', {
            period: formatPeriod(ranking.period, today),
          })
        : t('subtitle.plain'),
    describeBook: (book) =>
      joinParts(
        t('rank', { rank: book.rank }),
        book.title,
        formatEdition(book),
        book.author,
        formatHoldings(book),
      ),
  };
}
