import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { STATUS_COLORS } from '@/components/statusColors';
import { Touchable } from '@/components/Touchable';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { getDaySchedule } from '@/domain/schedule';
import { useNextOpening } from '@/hooks/useNextOpening';
import { joinParts } from '@/i18n/formatters';
import { useDataset } from '@/stores/datasetStore';
import { createThemedStyles, radii, spacing } from '@/themes';

import { useActivities } from '../hooks/useActivities';
import { useLibraryText } from '../hooks/useLibraryText';
import { LabelValueRow } from './LabelValueRow';

interface SelectedDayProps {
  library: Library;
  date: IsoDate;
  onShowActivities: () => void;
}

export function SelectedDay({ library, date, onShowActivities }: SelectedDayProps): ReactElement {
  const styles = useStyles();
  const { t, explainDay, formatDate, formatDayHours } = useLibraryText();
  const day = getDaySchedule(library, useDataset().publicHolidays, date);
  const nextOpening = useNextOpening(library, day.state === 'closed' ? date : null);
  const explanation = joinParts(explainDay(day), nextOpening);
  const { programs, events = [] } = useActivities(library, date, { shouldFetch: false });
  const activitySummary = joinParts(
    programs.length > 0 && t('dates.programCount', { count: programs.length }),
    events.length > 0 && t('dates.eventCount', { count: events.length }),
  );

  return (
    <View testID="selected-day" aria-live="polite" style={styles.panel}>
      <LabelValueRow>
        <AppText variant="bodyStrong">{formatDate(date)}</AppText>
        <AppText
          variant="bodyStrong"
          color={STATUS_COLORS[day.state]}
          isTabular
          style={styles.text}
        >
          {formatDayHours(day)}
        </AppText>
      </LabelValueRow>
      {explanation !== '' && (
        <AppText variant="caption" color="textMuted">
          {explanation}
        </AppText>
      )}
      {activitySummary !== '' && (
        <Touchable style={styles.activities} onPress={onShowActivities}>
          <AppText variant="captionStrong" color="primary" style={styles.text}>
            {activitySummary}
          </AppText>
          <Icon glyph={ArrowDown01Icon} size={16} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.thumbnail,
    marginHorizontal: -spacing.xs,
    padding: spacing.md,
  },
  activities: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: -spacing.md,
    marginTop: -spacing.sm,
  },
  text: { flexShrink: 1 },
}));
