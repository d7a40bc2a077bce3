import BookmarkAdd02Icon from '@hugeicons/core-free-icons/BookmarkAdd02Icon';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { Button } from '@/components/Button';
import { type CourseContent, getStopKey, type Stop } from '@/domain/course';
import { getStoredLegs } from '@/domain/courseLegs';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';
import { CourseFootnotes } from './CourseFootnotes';
import { CourseLayout } from './CourseLayout';
import { LegRow } from './LegRow';
import { StopCard } from './StopCard';
import { StopSheet } from './StopSheet';

interface SharedCourseViewProps {
  content: CourseContent;
  onClose: () => void;
  onSaveCopy: () => void;
}

export function SharedCourseView({
  content: { title, date, stops },
  onClose,
  onSaveCopy,
}: SharedCourseViewProps): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatters();
  const { formatSummary } = useCourseFormatters();
  const legs = useMemo(() => getStoredLegs(stops), [stops]);
  const [sheet, setSheet] = useState<{ stop: Stop; isVisible: boolean }>({
    stop: stops[0],
    isVisible: false,
  });

  return (
    <>
      <CourseLayout
        stops={stops}
        legs={legs}
        header={<BackButton isFloating onPress={onClose} />}
        actions={
          <Button
            icon={BookmarkAdd02Icon}
            label={t('shared.saveCopy')}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.action}
            onPress={onSaveCopy}
          />
        }
      >
        <View style={styles.heading}>
          <AppText variant="captionStrong" color="primary">
            {t('shared.label')}
          </AppText>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {joinParts(date && formatDate(date), formatSummary(stops, legs))}
          </AppText>
        </View>
        <View>
          {stops.map((stop, index) => (
            <Fragment key={getStopKey(stop)}>
              {index > 0 && <LegRow leg={legs[index - 1]} />}
              <StopCard
                stop={stop}
                index={index}
                date={date}
                onPress={() => setSheet({ stop, isVisible: true })}
              >
                <View style={styles.cardEnd} />
              </StopCard>
            </Fragment>
          ))}
        </View>
        <CourseFootnotes legs={legs} />
      </CourseLayout>
      <StopSheet
        {...sheet}
        stops={stops}
        date={date}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  heading: { gap: 2, paddingBottom: spacing.sm },
  cardEnd: { width: spacing.md },
});
