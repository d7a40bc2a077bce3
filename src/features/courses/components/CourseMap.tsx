import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { MapCanvas, type MapCanvasHandle, type MapMarker } from '@/components/map';
import { getStopCoordinate, getStopKey, isLibraryStop, type Stop } from '@/domain/course';
import { getSeparationZoom, positionLegLabels } from '@/domain/courseMarkers';
import { getCourseCoordinates, type Leg } from '@/domain/courseLegs';
import { MAX_ZOOM, STREET_ZOOM } from '@/domain/mapTiles';
import { clampValue, type EdgePadding } from '@/domain/mercator';
import { useFormatters } from '@/i18n/useFormatters';

import { useCourseFormatters } from '../hooks/useCourseFormatters';

interface CourseMapProps {
  stops: readonly Stop[];
  legs: readonly Leg[];
  /** Must keep its identity between renders: the map fits the course again when it changes. */
  padding: Partial<EdgePadding>;
  sheetTop?: SharedValue<number>;
}

export function CourseMap({ stops, legs, padding, sheetTop }: CourseMapProps): ReactElement {
  const { formatDuration } = useFormatters();
  const { formatStopLabel, formatWalk } = useCourseFormatters();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [zoom, setZoom] = useState(STREET_ZOOM);

  // Tiles blur above the street zoom, so the map goes closer only to separate the stops.
  const target = useMemo(
    () => ({
      coordinates: getCourseCoordinates(stops, legs),
      maxZoom: clampValue(getSeparationZoom(stops), STREET_ZOOM, MAX_ZOOM),
    }),
    [stops, legs],
  );
  useEffect(() => {
    mapRef.current?.fitCoordinates(target.coordinates, { maxZoom: target.maxZoom, padding });
  }, [target, padding]);

  const markers = useMemo(
    () => [
      ...positionLegLabels(stops, legs, zoom).map(({ leg, coordinate }): MapMarker => ({
        kind: 'legLabel',
        id: `leg:${legs.indexOf(leg)}`,
        coordinate,
        text: formatDuration(leg.minutes, leg.isEstimated),
        accessibilityLabel: formatWalk(leg),
      })),
      ...stops.map((stop, index): MapMarker => ({
        kind: 'courseStop',
        id: getStopKey(stop),
        coordinate: getStopCoordinate(stop),
        number: index + 1,
        isLibrary: isLibraryStop(stop),
        accessibilityLabel: formatStopLabel(stop, index),
      })),
    ],
    [stops, legs, zoom, formatDuration, formatStopLabel, formatWalk],
  );
  const polylines = useMemo(
    () =>
      legs.map((leg, index) => ({
        id: `leg:${index}`,
        coordinates: leg.path,
        isDashed: leg.isEstimated,
      })),
    [legs],
  );

  return (
    <MapCanvas
      ref={mapRef}
      initialTarget={target}
      padding={padding}
      markers={markers}
      polylines={polylines}
      sheetTop={sheetTop}
      style={StyleSheet.absoluteFill}
      onCameraSettled={({ camera }) => setZoom(camera.zoom)}
    />
  );
}
