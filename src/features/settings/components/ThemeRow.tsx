import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { THEME_PREFERENCES } from '@/domain/preferences';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { setThemePreference, usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/themes';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const runWrite = useStorageWrite();
  const preference = usePreferencesStore((state) => state.theme);

  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <Icon glyph={Moon02Icon} color="primary" />
        <AppText variant="bodyStrong">{t('theme.title')}</AppText>
      </View>
      <SegmentedControl
        label={t('theme.title')}
        segments={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={preference}
        onChange={(theme) => runWrite(() => setThemePreference(theme))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
