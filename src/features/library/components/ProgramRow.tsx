import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { includesDate } from '@/domain/dateRange';
import { getDateParts } from '@/domain/koreanTime';
import type { Program } from '@/domain/library';
import { joinParts } from '@/i18n/formatters';
import { useToday } from '@/stores/clockStore';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

interface ProgramRowProps {
  program: Program;
  onPress: (program: Program) => void;
}

export function ProgramRow({ program, onPress }: ProgramRowProps): ReactElement {
  const styles = useStyles();
  const { t, localize, formatAudience, formatMonth, formatRemainingRange } = useLibraryText();
  const today = useToday();

  return (
    <Touchable style={styles.row} onPress={() => onPress(program)}>
      <View aria-hidden style={styles.date}>
        <AppText
          variant="smallStrong"
          color="primary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatMonth(program.startDate).toUpperCase()}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {getDateParts(program.startDate).day}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {localize(program.title)}
        </AppText>
        <View style={styles.facts}>
          {includesDate(program, today) && (
            <AppText variant="captionStrong" color="statusOpen">
              {t('period.onNow')}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted" style={styles.period}>
            {joinParts(formatAudience(program.audience), formatRemainingRange(program, today))}
          </AppText>
        </View>
      </View>
      <Icon glyph={ArrowRight01Icon} size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  date: { alignItems: 'center', width: 42 },
  text: {
    borderColor: colors.border,
    borderLeftWidth: 1,
    flex: 1,
    gap: 2,
    paddingLeft: spacing.md,
  },
  facts: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  period: { flexShrink: 1 },
}));
