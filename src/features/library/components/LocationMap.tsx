import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { MapCanvas, type MapMarker } from '@/components/map';
import type { Library } from '@/domain/library';
import { MAP_BACKGROUNDS } from '@/domain/mapTiles';
import { getStatusTone } from '@/domain/openStatus';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { createThemedStyles } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

const ZOOM = 14;
/** Centers the pin's body, which stands above its coordinate. */
const PADDING = { top: 24 };
/** Creating a native map view drops frames, so it waits until the screen transition has ended. */
const MOUNT_DELAY_MS = 500;

export function LocationMap({ library }: { library: Library }): ReactElement {
  const styles = useStyles();
  const name = useLibraryText().localize(library.nameI18n);
  const status = getStatusTone(useOpenStatus(library));
  const [isMapMounted, setIsMapMounted] = useState(false);
  const { id, lat, lng } = library;

  useEffect(() => {
    const timer = setTimeout(() => setIsMapMounted(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const markers = useMemo<MapMarker[]>(
    () => [{ kind: 'library', id, coordinate: { lat, lng }, status, accessibilityLabel: name }],
    [id, lat, lng, status, name],
  );

  return (
    <View style={styles.frame}>
      {isMapMounted && (
        <MapCanvas
          initialTarget={{ center: { lat, lng }, zoom: ZOOM }}
          padding={PADDING}
          markers={markers}
          isInteractive={false}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme }) => ({
  frame: { backgroundColor: MAP_BACKGROUNDS[scheme].land, height: 168 },
}));
