import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { type CourseContent, getStopKey } from '@/domain/course';
import { getStoredLegs } from '@/domain/courseLegs';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { radii, spacing, ThemeContext, THEMES } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';
import { RouteOutline } from './RouteOutline';
import { StopNumber } from './StopNumber';

const ROUTE_ATTRIBUTION = '© OpenStreetMap contributors';

function ImageText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={1} {...props} />;
}

/** The picture that Send image captures. The sender's theme and text size do not affect it. */
export function SummaryImage({
  content: { title, date, stops },
  ref,
}: {
  content: CourseContent;
  ref: Ref<View>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatStopName, formatSummary, formatWalk } = useCourseFormatters();
  const legs = getStoredLegs(stops);
  return (
    <ThemeContext value={THEMES.light}>
      <View style={styles.frame}>
        <View ref={ref} testID="summary-image" collapsable={false} style={styles.image}>
          <View>
            <ImageText variant="heading">{title}</ImageText>
            <ImageText variant="caption" color="textMuted">
              {joinParts(date && formatDate(date), formatSummary(stops, legs))}
            </ImageText>
          </View>
          <RouteOutline stops={stops} legs={legs} />
          <View style={styles.stops}>
            {stops.map((stop, index) => (
              <View key={getStopKey(stop)} style={styles.row}>
                <StopNumber stop={stop} index={index} size={20} />
                <ImageText variant="captionStrong" style={styles.fill}>
                  {formatStopName(stop)}
                </ImageText>
                {index > 0 && (
                  <ImageText variant="small" color="textMuted" isTabular>
                    {formatWalk(legs[index - 1])}
                  </ImageText>
                )}
              </View>
            ))}
          </View>
          <View style={[styles.row, styles.footer]}>
            <ImageText variant="subheading" color="primary" style={styles.fill}>
              {t('appName')}
            </ImageText>
            {legs.some((leg) => !leg.isEstimated) && (
              <ImageText variant="small" color="textMuted">
                {ROUTE_ATTRIBUTION}
              </ImageText>
            )}
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const { colors } = THEMES.light;

const styles = StyleSheet.create({
  // The corners are rounded outside the captured view, so the file has no transparent pixels.
  frame: {
    alignSelf: 'center',
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    maxWidth: 380,
    overflow: 'hidden',
    width: '100%',
  },
  image: { backgroundColor: colors.background, gap: spacing.md, padding: spacing.lg },
  stops: { gap: 6 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  footer: { borderColor: colors.border, borderTopWidth: 1, paddingTop: spacing.md },
});
