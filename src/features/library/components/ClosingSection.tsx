import CalendarBlock01Icon from '@hugeicons/core-free-icons/CalendarBlock01Icon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getClosingPatterns, listUpcomingClosures } from '@/domain/hoursSummary';
import type { Library } from '@/domain/library';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { IconLine } from './IconLine';
import { LabelValueRow } from './LabelValueRow';
import { Section } from './Section';

const MAX_CLOSURE_COUNT = 4;

export const ClosingSection = memo(function ClosingSection({
  library,
}: {
  library: Library;
}): ReactElement {
  const { t, formatClosingPattern, formatClosureCause, formatRemainingRange } = useLibraryText();
  const { publicHolidays } = useDataset();
  const today = useToday();
  const sentences = getClosingPatterns(library).map(formatClosingPattern);
  const closures = listUpcomingClosures(library, publicHolidays, today).slice(0, MAX_CLOSURE_COUNT);

  return (
    <Section testID="closing-days" title={t('closing.title')}>
      <View style={styles.list}>
        {sentences.map((sentence) => (
          <IconLine key={sentence} glyph={CalendarBlock01Icon} color="primary">
            <AppText>{sentence}</AppText>
          </IconLine>
        ))}
        {sentences.length === 0 && <AppText color="textMuted">{t('closing.none')}</AppText>}
      </View>
      {closures.length > 0 && (
        <Card style={styles.list}>
          <AppText variant="smallStrong" color="textMuted">
            {t('closing.upcoming')}
          </AppText>
          {closures.map((closure) => (
            <LabelValueRow key={closure.startDate} style={styles.closure}>
              <AppText variant="bodyStrong">{formatRemainingRange(closure, today)}</AppText>
              <AppText variant="caption" color="textMuted" style={styles.cause}>
                {formatClosureCause(closure)}
              </AppText>
            </LabelValueRow>
          ))}
        </Card>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  closure: { alignItems: 'baseline' },
  cause: { flexShrink: 1 },
});
