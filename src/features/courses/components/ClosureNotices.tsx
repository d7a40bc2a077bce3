import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stop } from '@/domain/course';
import { findClosures } from '@/domain/courseCalendar';
import type { IsoDate } from '@/domain/koreanTime';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';

import { Notice } from './Notice';

interface ClosureNoticesProps {
  stops: readonly Stop[];
  date?: IsoDate;
  onChangeDate: (date: IsoDate) => void;
}

/** Warns of each library that is closed on `date`, unless that date has passed. */
export function ClosureNotices({ stops, date, onChangeDate }: ClosureNoticesProps): ReactElement[] {
  const { t } = useTranslation('courses');
  const { formatDate, localize } = useFormatters();
  const dataset = useDataset();
  const today = useToday();
  if (!date || date < today) {
    return [];
  }
  return findClosures(stops, date, dataset).map(({ library, nextOpenDate }) => (
    <Notice
      key={library.id}
      message={t('editor.closedOnDate', {
        name: localize(library.nameI18n),
        date: formatDate(date),
      })}
      action={
        nextOpenDate === undefined
          ? undefined
          : {
              label: t('editor.useNextOpenDate', { date: formatDate(nextOpenDate) }),
              onPress: () => onChangeDate(nextOpenDate),
            }
      }
    />
  ));
}
