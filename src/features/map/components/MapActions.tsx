import Gps01Icon from '@hugeicons/core-free-icons/Gps01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing, useTheme } from '@/themes';

const ROW_HEIGHT = 76;

interface MapActionsProps {
  sheetTop: SharedValue<number>;
  /** The buttons follow the sheet up to here, and then it slides over them. */
  minSheetTop: number;
  canSearchArea: boolean;
  isLocating: boolean;
  onSearchArea: () => void;
  onLocate: () => void;
}

/** The buttons above the sheet, clear of the attribution at the bottom left. */
export function MapActions({
  sheetTop,
  minSheetTop,
  canSearchArea,
  isLocating,
  onSearchArea,
  onLocate,
}: MapActionsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('map');
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) - ROW_HEIGHT }],
  }));

  return (
    <Animated.View style={[styles.row, positionStyle]}>
      {canSearchArea && (
        <Touchable style={styles.searchArea} onPress={onSearchArea}>
          <Icon glyph={RefreshIcon} size={16} color="onPrimary" />
          <AppText
            variant="captionStrong"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('searchArea')}
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label={t('location.locate')}
        aria-busy={isLocating}
        style={styles.locate}
        onPress={onLocate}
      >
        {isLocating ? (
          <ActivityIndicator aria-hidden size="small" color={colors.primary} />
        ) : (
          <Icon glyph={Gps01Icon} />
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  row: {
    alignItems: 'center',
    height: ROW_HEIGHT,
    left: 0,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  searchArea: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  locate: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    bottom: spacing.md,
    boxShadow: floatingShadow,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.lg,
  },
}));
