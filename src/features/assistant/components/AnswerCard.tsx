import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LibraryCover } from '@/components/LibraryCover';
import { LibraryStatusText } from '@/components/LibraryStatusText';
import { Touchable } from '@/components/Touchable';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import type { RootParamList } from '@/navigation/routes';
import { createThemedStyles, spacing } from '@/themes';

import { DayHoursText } from './DayHoursText';

interface AnswerCardProps {
  library: Library;
  distanceMeters: number;
  /** Without it the card shows the live status. */
  date?: IsoDate;
  isSelected: boolean;
  onOpen: (params: RootParamList['LibraryDetail']) => void;
}

export const AnswerCard = memo(function AnswerCard({
  library,
  distanceMeters,
  date,
  isSelected,
  onOpen,
}: AnswerCardProps): ReactElement {
  const styles = useStyles();
  const { card } = useCardStyles();
  const { t } = useTranslation();
  const { localize, formatKinds, formatDistance } = useFormatters();

  return (
    <Touchable
      testID="answer-card"
      aria-selected={isSelected}
      style={[card, styles.card, isSelected && styles.selectedCard]}
      onPress={() => onOpen({ libraryId: library.id, date })}
    >
      <LibraryCover library={library} size={64} />
      <View style={styles.details}>
        <AppText testID="answer-card-name" variant="subheading">
          {localize(library.nameI18n)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinParts(t(`regions.${library.region}`), formatKinds(library))}
        </AppText>
        <View style={styles.statusRow}>
          {date ? (
            <DayHoursText library={library} date={date} />
          ) : (
            <LibraryStatusText library={library} />
          )}
          <AppText variant="caption" color="textMuted" isTabular>
            {formatDistance(distanceMeters)}
          </AppText>
        </View>
      </View>
      <Icon glyph={ArrowRight01Icon} size={18} color="textMuted" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  selectedCard: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  details: { flex: 1, gap: 2 },
  statusRow: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
}));
