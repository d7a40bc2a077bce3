import LocationOffline01Icon from '@hugeicons/core-free-icons/LocationOffline01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/themes';

import type { LocationProblem } from '../hooks/useDeviceLocation';

interface LocationBannerProps {
  problem: LocationProblem;
  onLocate: () => void;
  onOpenSettings: () => void;
}

export function LocationBanner({
  problem,
  onLocate,
  onOpenSettings,
}: LocationBannerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('map');

  return (
    <View style={styles.banner}>
      <Icon glyph={LocationOffline01Icon} size={16} color="textMuted" />
      <AppText
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.message}
      >
        {t(`location.banners.${problem === 'blocked' ? 'denied' : problem}`)}
      </AppText>
      {problem !== 'outsideKorea' && (
        <Touchable
          style={styles.action}
          onPress={problem === 'blocked' ? onOpenSettings : onLocate}
        >
          <AppText
            variant="captionStrong"
            color="primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t(`location.actions.${problem}`)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: spacing.lg,
    marginTop: 2,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
