import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopName, type Stop } from '@/domain/course';
import { getWalkTotal, type Leg, type WalkTotal } from '@/domain/courseLegs';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';

export interface CourseFormatters {
  formatStopName: (stop: Stop) => string;
  /** "Restaurant" */
  formatStopKind: (stop: Stop) => string;
  /** "Stop 2, Noodle house" */
  formatStopLabel: (stop: Stop, index: number) => string;
  /** "≈ 15 min on foot" */
  formatWalk: (walk: WalkTotal) => string;
  /** "3 stops · ≈ 15 min on foot" */
  formatSummary: (stops: readonly Stop[], legs: readonly Leg[]) => string;
}

export function useCourseFormatters(): CourseFormatters {
  const { t } = useTranslation(['courses', 'common']);
  const { language, formatDuration } = useFormatters();
  return useMemo(() => {
    const formatStopName = (stop: Stop): string => getStopName(stop, language);
    const formatWalk = ({ minutes, isEstimated }: WalkTotal): string =>
      t('common:onFoot', { duration: formatDuration(minutes, isEstimated) });
    return {
      formatStopName,
      formatWalk,
      formatStopKind: (stop) =>
        t(`stop.${stop.kind === 'place' ? stop.place.category : 'library'}`),
      formatStopLabel: (stop, index) =>
        t('stop.label', { number: index + 1, name: formatStopName(stop) }),
      formatSummary: (stops, legs) =>
        joinParts(
          t('stopCount', { count: stops.length }),
          legs.length > 0 && formatWalk(getWalkTotal(legs)),
        ),
    };
  }, [t, language, formatDuration]);
}
