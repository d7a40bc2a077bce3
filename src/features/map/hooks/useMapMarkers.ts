import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { MapMarker } from '@/components/map';
import type { Coordinate } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { type Camera, projectCoordinate } from '@/domain/mercator';
import { getOpenStatus, getStatusTone, type StatusTone } from '@/domain/openStatus';
import { type Cluster, clusterPins, findVisibleLabels, getExpansionZoom } from '@/domain/pinLayout';
import { useFormatters } from '@/i18n/useFormatters';
import { useClockStore } from '@/stores/clockStore';
import { useDataset, useLibrary } from '@/stores/datasetStore';
import { useOriginStore } from '@/stores/originStore';

const MIN_LABEL_ZOOM = 10;
/** In points from the center. Native markers are costly, so those far off screen are left out. */
const MARKER_RANGE = 1400;
/** The pin already says this, and English names rarely fit a label with it. */
const GENERIC_NAME_ENDING = / (Public )?Library$/;

export interface MapMarkerOptions {
  libraries: Library[];
  camera: Camera;
  selectedLibraryId: string | undefined;
  searchedName: string | undefined;
  onLibraryPress: (libraryId: string) => void;
  onClusterPress: (center: Coordinate, zoom: number) => void;
}

/** Re-renders the caller only when a library opens or closes. */
function useStatusTones(): Record<string, StatusTone> {
  const { libraries, publicHolidays } = useDataset();
  return useClockStore(
    useShallow(({ now }) =>
      Object.fromEntries(
        libraries.map((library) => [
          library.id,
          getStatusTone(getOpenStatus(library, publicHolidays, now)),
        ]),
      ),
    ),
  );
}

function isInRange(coordinate: Coordinate, { center, zoom }: Camera): boolean {
  const [from, to] = [center, coordinate].map((each) => projectCoordinate(each, zoom));
  return Math.hypot(to.x - from.x, to.y - from.y) < MARKER_RANGE;
}

function removeCrowdedLabels(markers: MapMarker[], zoom: number): MapMarker[] {
  const visibleLabels = findVisibleLabels(
    markers.map((marker) => ({
      coordinate: marker.coordinate,
      text: 'label' in marker && zoom >= MIN_LABEL_ZOOM ? marker.label : undefined,
    })),
    zoom,
  );
  return markers.map((marker, index) => {
    const isSelected = marker.kind === 'library' && marker.isSelected;
    return 'label' in marker && !visibleLabels[index] && !isSelected
      ? { ...marker, label: undefined }
      : marker;
  });
}

export function useMapMarkers(options: MapMarkerOptions): MapMarker[] {
  const { libraries, camera, searchedName, onLibraryPress, onClusterPress } = options;
  const { t } = useTranslation('map');
  const { localize } = useFormatters();
  const { deviceCoordinate, searchedCoordinate } = useOriginStore();
  const selectedLibrary = useLibrary(options.selectedLibraryId);
  const tones = useStatusTones();
  // Half steps keep the clusters from changing with every small pinch.
  const zoom = Math.round(camera.zoom * 2) / 2;

  const clusters = useMemo(() => {
    const others = libraries.filter((library) => library !== selectedLibrary);
    return clusterPins(others, zoom);
  }, [libraries, selectedLibrary, zoom]);

  return useMemo(() => {
    function createPin(library: Library): MapMarker {
      const name = localize(library.nameI18n);
      const status = tones[library.id];
      return {
        kind: 'library',
        id: library.id,
        coordinate: { lat: library.lat, lng: library.lng },
        status,
        isSelected: library === selectedLibrary,
        label: name.replace(GENERIC_NAME_ENDING, ''),
        accessibilityLabel: t(`markers.${status}`, { name }),
        onPress: () => onLibraryPress(library.id),
      };
    }

    function createClusterMarker({ coordinate, items }: Cluster<Library>): MapMarker {
      const openCount = items.filter(({ id }) => tones[id] === 'open').length;
      return {
        kind: 'cluster',
        id: `cluster ${items[0].id} ${items.length}`,
        coordinate,
        count: items.length,
        hasOpenLibrary: openCount > 0,
        accessibilityLabel: t('markers.cluster', { total: items.length, open: openCount }),
        onPress: () => onClusterPress(coordinate, getExpansionZoom(items, zoom)),
      };
    }

    // In order of priority for labels.
    const markers: MapMarker[] = selectedLibrary ? [createPin(selectedLibrary)] : [];
    if (searchedCoordinate) {
      markers.push({
        kind: 'searchedPoint',
        id: 'searchedPoint',
        coordinate: searchedCoordinate,
        label: searchedName,
        accessibilityLabel: searchedName ?? t('markers.searchedPoint'),
      });
    }
    if (deviceCoordinate) {
      markers.push({
        kind: 'userLocation',
        id: 'userLocation',
        coordinate: deviceCoordinate,
        accessibilityLabel: t('markers.device'),
      });
    }
    for (const cluster of clusters.filter(({ coordinate }) => isInRange(coordinate, camera))) {
      const { items } = cluster;
      markers.push(items.length === 1 ? createPin(items[0]) : createClusterMarker(cluster));
    }
    return removeCrowdedLabels(markers, zoom);
  }, [
    camera,
    clusters,
    deviceCoordinate,
    localize,
    onClusterPress,
    onLibraryPress,
    searchedCoordinate,
    searchedName,
    selectedLibrary,
    t,
    tones,
    zoom,
  ]);
}
