import { useRef, type CSSProperties, type ReactElement } from 'react';

import { DASH_PATTERN, type MapViewMarker, type MapViewProps } from '@/adapters/map';
import type { Coordinate } from '@/domain/geo';
import { projectCoordinate, type Point, type Size } from '@/domain/mercator';

import { TileCanvas } from './TileCanvas';
import { useZoomCamera } from './useZoomCamera';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  // Unlike `hidden`, this cannot be scrolled by focusing a marker at the edge.
  overflow: 'clip',
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

const MARKER_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  display: 'flex',
  flexDirection: 'column',
  padding: 0,
  border: 0,
  background: 'none',
};

type PreviewMarkerProps = { marker: MapViewMarker; position: Point; viewSize: Size };

function PreviewMarker({ marker, position, viewSize }: PreviewMarkerProps): ReactElement | null {
  const { size, anchor, zIndex, accessibilityLabel, onPress, content } = marker;
  const left = Math.round(position.x - anchor.x);
  const top = Math.round(position.y - anchor.y);
  if (left < -size.width || top < -size.height || left > viewSize.width || top > viewSize.height) {
    return null;
  }
  const style = { ...MARKER_STYLE, ...size, zIndex, transform: `translate(${left}px, ${top}px)` };
  if (!onPress) {
    return (
      <div
        role="img"
        aria-label={accessibilityLabel}
        aria-hidden={accessibilityLabel === undefined}
        style={{ ...style, pointerEvents: 'none' }}
      >
        {content}
      </div>
    );
  }
  return (
    <button
      type="button"
      aria-label={accessibilityLabel}
      style={{ ...style, cursor: 'pointer' }}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
    >
      {content}
    </button>
  );
}

/** The browser's stand-in for react-native-maps, over the same tiles. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { colorScheme, markers, polylines, onPress } = props;
  const elementRef = useRef<HTMLDivElement>(null);
  const { camera, size, isSettled } = useZoomCamera(elementRef, props);
  const center = projectCoordinate(camera.center, camera.zoom);

  function getPosition(coordinate: Coordinate): Point {
    const { x, y } = projectCoordinate(coordinate, camera.zoom);
    return { x: x - center.x + size.width / 2, y: y - center.y + size.height / 2 };
  }

  return (
    <div
      ref={elementRef}
      data-testid="map"
      data-lat={camera.center.lat.toFixed(6)}
      data-lng={camera.center.lng.toFixed(6)}
      data-zoom={camera.zoom.toFixed(2)}
      data-color-scheme={colorScheme}
      data-settled={isSettled}
      style={CONTAINER_STYLE}
      onClick={() => onPress?.()}
    >
      <TileCanvas camera={camera} size={size} colorScheme={colorScheme} />
      <svg aria-hidden {...size} style={{ position: 'absolute', pointerEvents: 'none' }}>
        {polylines.map(({ id, coordinates, color, width, isDashed }) => (
          <polyline
            key={id}
            data-testid="map-polyline"
            data-dashed={isDashed}
            points={coordinates
              .map(getPosition)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap={isDashed ? 'butt' : 'round'}
            strokeLinejoin="round"
            strokeDasharray={isDashed ? DASH_PATTERN.join(' ') : undefined}
          />
        ))}
      </svg>
      {markers.map((marker) => (
        <PreviewMarker
          key={marker.id}
          marker={marker}
          position={getPosition(marker.coordinate)}
          viewSize={size}
        />
      ))}
    </div>
  );
}
