import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { STATUS_COLORS } from '@/components/statusColors';
import { Touchable } from '@/components/Touchable';
import type { LibraryStop, Stop } from '@/domain/course';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { getDaySchedule } from '@/domain/schedule';
import { useNextOpening } from '@/hooks/useNextOpening';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useDataset, useLibrary } from '@/stores/datasetStore';
import { spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';
import { StopNumber } from './StopNumber';

function HoursOnDate({ library, date }: { library: Library; date: IsoDate }): ReactElement {
  const { t } = useTranslation('courses');
  const { formatHours } = useFormatters();
  const schedule = getDaySchedule(library, useDataset().publicHolidays, date);
  const nextOpening = useNextOpening(library, schedule.state === 'closed' ? date : null);
  return (
    <View>
      <AppText variant="captionStrong" color={STATUS_COLORS[schedule.state]}>
        {schedule.state === 'open'
          ? t('stop.open', { hours: formatHours(schedule.hours) })
          : t(`stop.${schedule.state}`)}
      </AppText>
      {nextOpening !== undefined && (
        <AppText variant="caption" color="textMuted">
          {nextOpening}
        </AppText>
      )}
    </View>
  );
}

function LibraryNote({ stop, date }: { stop: LibraryStop; date?: IsoDate }): ReactElement {
  const { t } = useTranslation('courses');
  const { formatKinds } = useFormatters();
  const library = useLibrary(stop.libraryId);
  if (library && date) {
    return <HoursOnDate library={library} date={date} />;
  }
  return (
    <AppText variant="caption" color="textMuted">
      {library ? joinParts(t('stop.library'), formatKinds(library)) : t('stop.leftCatalog')}
    </AppText>
  );
}

interface StopCardProps extends PropsWithChildren {
  stop: Stop;
  index: number;
  date?: IsoDate;
  onPress: () => void;
}

/** `children` are the controls at the end of the card. */
export function StopCard({ stop, index, date, onPress, children }: StopCardProps): ReactElement {
  const { formatStopName, formatStopKind } = useCourseFormatters();
  return (
    <Card style={styles.card}>
      <Touchable testID="course-stop" style={styles.body} onPress={onPress}>
        <StopNumber stop={stop} index={index} />
        <View style={styles.text}>
          <AppText variant="subheading">{formatStopName(stop)}</AppText>
          {stop.kind === 'library' ? (
            <LibraryNote stop={stop} date={date} />
          ) : (
            <AppText variant="caption" color="textMuted">
              {formatStopKind(stop)}
            </AppText>
          )}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: 0 },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
