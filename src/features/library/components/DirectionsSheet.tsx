import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import MapsIcon from '@hugeicons/core-free-icons/MapsIcon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { buildWebUrl, MAP_APPS, TRAVEL_MODES, type TravelMode } from '@/domain/directions';
import { joinParts } from '@/i18n/formatters';
import { createThemedStyles, spacing } from '@/themes';

import type { Directions } from '../hooks/useDirections';
import { useLibraryText } from '../hooks/useLibraryText';

export function DirectionsSheet({ directions }: { directions: Directions }): ReactElement | null {
  const styles = useStyles();
  const { t } = useLibraryText();
  const [pickedMode, setPickedMode] = useState<TravelMode>();
  const { picker, openMapApp } = directions;
  if (!picker.item) {
    return null;
  }
  const { destination, label, defaultMode, installedApps } = picker.item;
  const mode = pickedMode ?? defaultMode;

  return (
    <Sheet isVisible={picker.isVisible} title={t('actions.directions')} onClose={picker.close}>
      <AppText color="textMuted" style={styles.destination}>
        {label}
      </AppText>
      <SegmentedControl
        label={t('directions.modeLabel')}
        segments={TRAVEL_MODES.map((value) => ({ value, label: t(`directions.modes.${value}`) }))}
        value={mode}
        onChange={setPickedMode}
      />
      <View>
        {MAP_APPS.map((app) => {
          const isInstalled = installedApps.includes(app);
          const opensBrowser = !isInstalled && buildWebUrl(app, destination) !== undefined;
          const uninstalledKey = opensBrowser
            ? 'directions.opensBrowser'
            : 'directions.notInstalled';
          return (
            <Touchable
              key={app}
              disabled={!isInstalled && !opensBrowser}
              style={styles.app}
              onPress={() => openMapApp(app, mode)}
            >
              <Icon glyph={opensBrowser ? Globe02Icon : MapsIcon} size={24} color="primary" />
              <View style={styles.appText}>
                <AppText variant="bodyStrong">{t(`directions.apps.${app}`)}</AppText>
                <AppText variant="caption" color="textMuted">
                  {joinParts(
                    t(isInstalled ? 'directions.opensApp' : uninstalledKey),
                    app === 'google' && t('directions.transitOnly'),
                  )}
                </AppText>
              </View>
              <Icon glyph={ArrowRight01Icon} size={18} color="textMuted" />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  destination: { marginTop: -spacing.lg },
  app: {
    alignItems: 'center',
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  appText: { flex: 1 },
}));
