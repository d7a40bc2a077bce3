import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import dataset from '@assets/data/dataset.json';

import { MAP_BOUNDS } from '@/domain/mapTiles';
import { projectCoordinate } from '@/domain/mercator';
import { renderComponent } from '@/testing/renderApp';

import { MapCanvas, type MapCanvasHandle, type MapCanvasProps } from '.';

const CENTER = { lat: dataset.libraries[0].lat, lng: dataset.libraries[0].lng };
const NORTH_EAST = { lat: CENTER.lat + 0.01, lng: CENTER.lng + 0.01 };
const DOKDO = { lat: 37.2417, lng: 131.8667 };

async function renderMap(props: Partial<MapCanvasProps> = {}) {
  const ref = createRef<MapCanvasHandle>();
  const { adapters } = await renderComponent(
    <MapCanvas ref={ref} initialTarget={{ center: CENTER, zoom: 14 }} {...props} />,
  );
  return { ref, adapters };
}

const getCamera = () => screen.getByTestId('map').props.camera;

function getOffsetFromCenter(coordinate) {
  const { center, zoom } = getCamera();
  const [point, origin] = [projectCoordinate(coordinate, zoom), projectCoordinate(center, zoom)];
  return { x: point.x - origin.x, y: point.y - origin.y };
}

function resizeMap(width, height) {
  fireEvent(screen.getByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function panMap(camera) {
  fireEvent(screen.getByTestId('map'), 'cameraSettled', { camera, isGesture: true });
}

test('centers the target in the area inside the padding', async () => {
  await renderMap({ padding: { top: 100, bottom: 400 } });

  expect(getOffsetFromCenter(CENTER).y).toBeCloseTo(-150);
});

test('reports the requested center after a padded move', async () => {
  const onCameraSettled = jest.fn();
  const { ref } = await renderMap({ onCameraSettled });

  act(() => ref.current.moveTo({ center: NORTH_EAST }, { padding: { bottom: 300 } }));

  const center = { lat: expect.closeTo(NORTH_EAST.lat, 6), lng: expect.closeTo(NORTH_EAST.lng, 6) };
  expect(onCameraSettled).toHaveBeenLastCalledWith({
    camera: { center, zoom: 14 },
    isGesture: false,
  });
});

test('fits coordinates again when the view is resized', async () => {
  await renderMap({ initialTarget: { coordinates: [CENTER, NORTH_EAST] } });

  resizeMap(390, 200);

  expect(getOffsetFromCenter(NORTH_EAST).y).toBeCloseTo(-52);
});

test('keeps the camera that the user chose when the view is resized', async () => {
  await renderMap();
  panMap({ center: NORTH_EAST, zoom: 12 });

  resizeMap(800, 600);

  expect(getCamera()).toEqual({ center: NORTH_EAST, zoom: 12 });
});

test('fits a single coordinate at maxZoom', async () => {
  const { ref } = await renderMap();

  act(() => ref.current.fitCoordinates([CENTER], { maxZoom: 13 }));

  expect(getCamera().zoom).toBe(13);
});

test('ignores a request to fit no coordinates', async () => {
  const { ref } = await renderMap();
  const camera = getCamera();

  act(() => ref.current.fitCoordinates([]));

  expect(getCamera()).toEqual(camera);
});

test('stops a move at a sharp zoom where there are no street tiles', async () => {
  const { ref } = await renderMap();

  act(() => ref.current.moveTo({ center: DOKDO, zoom: 15 }));

  expect(getCamera().zoom).toBe(11.5);
});

test('returns to the country after a pan beyond it', async () => {
  await renderMap();

  panMap({ center: { lat: 36, lng: 140 }, zoom: 8 });

  expect(getCamera().center.lng).toBeCloseTo(MAP_BOUNDS.east);
});

test('a pin with a name label is one button', async () => {
  const onPress = jest.fn();
  const pin = { kind: 'library', status: 'open', label: 'Name', accessibilityLabel: 'Name, open' };
  await renderMap({ markers: [{ ...pin, id: 'a', coordinate: CENTER, onPress }] });

  fireEvent.press(screen.getByRole('button', { name: /Name/ }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the attribution opens the OpenStreetMap copyright page', async () => {
  const { adapters } = await renderMap({ isInteractive: false });

  fireEvent.press(
    screen.getByRole('link', { name: '© OpenMapTiles © OpenStreetMap contributors' }),
  );

  expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
