import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '@/themes';

export function OfflineNotice(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('assistant');
  return (
    <View role="alert" style={styles.notice}>
      <Icon glyph={WifiDisconnected01Icon} size={18} color="textMuted" />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.text}
      >
        {t('offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.thumbnail,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
