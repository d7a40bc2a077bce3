import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform, Text } from 'react-native';

import { getVisibleBounds } from '@/domain/mercator';

import { NativeMapView } from './NativeMapView';
import { toRegion } from './region';
import { findInstalledTiles, installTiles } from './tileInstaller';

const mockCommands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('./tileInstaller', () => ({ findInstalledTiles: jest.fn(), installTiles: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createHost = (testID) =>
    function Host({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement('View', { ...props, testID });
    };
  const children = ['UrlTile', 'Marker', 'Polyline', 'Polygon'].map((id) => [id, createHost(id)]);
  return { __esModule: true, default: createHost('MapView'), ...Object.fromEntries(children) };
});

const SIZE = { width: 390, height: 800 };
const SEOUL = { center: { lat: 37.5663, lng: 126.9779 }, zoom: 13 };
const COUNTRY = { center: { lat: 36, lng: 128 }, zoom: 7 };
const PIN = {
  id: 'pin',
  coordinate: SEOUL.center,
  content: <Text>open</Text>,
  appearanceKey: 'open',
  size: { width: 40, height: 50 },
  anchor: { x: 20, y: 45 },
  zIndex: 0,
  accessibilityLabel: 'Library',
};

function renderMap(platform, overrides = {}, { isReady = true } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    ref: createRef(),
    colorScheme: 'light',
    initialCamera: SEOUL,
    markers: [],
    polylines: [],
    isInteractive: true,
    onCameraSettled: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  if (isReady) {
    emitMapEvent('mapReady');
  }
  return {
    ...props,
    update: (changes) => screen.rerender(<NativeMapView {...props} {...changes} />),
  };
}

const getProps = (testID) => screen.getByTestId(testID).props;
const emitMapEvent = (...event) => fireEvent(screen.getByTestId('MapView'), ...event);
const touchMap = () => fireEvent(screen.getByTestId('map-surface'), 'touchStart');
const settleAt = (camera, isGesture = false) =>
  emitMapEvent('regionChangeComplete', toRegion(camera, SIZE), { isGesture });

beforeEach(() => {
  jest.clearAllMocks();
  findInstalledTiles.mockImplementation((colorScheme) => `file:///tiles/${colorScheme}`);
});

describe('tiles', () => {
  test('iOS replaces the Apple map with the offline tiles', () => {
    renderMap('ios');

    expect(getProps('UrlTile')).toMatchObject({
      urlTemplate: 'file:///tiles/light/{z}/{x}/{y}',
      tileCachePath: 'file:///tiles/light',
      tileCacheMaxAge: 31_536_000,
      tileSize: 512,
      maximumNativeZ: 14,
      offlineMode: true,
      shouldReplaceMapContent: true,
    });
  });

  test('Android hides the Google map', () => {
    renderMap('android');

    expect(getProps('MapView').mapType).toBe('none');
  });

  test('Android draws the country tiles below the street tiles', () => {
    renderMap('android');

    expect(screen.getAllByTestId('UrlTile').map(({ props }) => props)).toMatchObject([
      { maximumNativeZ: 11, zIndex: 1 },
      { maximumNativeZ: 14, zIndex: 2 },
    ]);
  });

  test('the map mounts only once the tiles are installed', async () => {
    findInstalledTiles.mockReturnValue(undefined);
    installTiles.mockResolvedValue('file:///tiles/light');
    renderMap('android', {}, { isReady: false });
    expect(screen.queryByTestId('MapView')).toBeNull();

    expect(await screen.findAllByTestId('UrlTile')).toHaveLength(2);
  });

  test('a failed installation leaves the markers on the platform map', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    findInstalledTiles.mockReturnValue(undefined);
    installTiles.mockRejectedValue(new Error('No space left on device'));
    renderMap('android', { markers: [PIN] }, { isReady: false });

    expect(await screen.findByLabelText('Library')).toBeOnTheScreen();
    expect(getProps('MapView').mapType).toBe('standard');
  });
});

describe('camera', () => {
  test('a theme change starts a new map at the last camera', () => {
    const { update } = renderMap('ios');
    settleAt(COUNTRY);

    update({ colorScheme: 'dark' });

    expect(getProps('UrlTile').tileCachePath).toBe('file:///tiles/dark');
    expect(getProps('MapView').initialRegion).toMatchObject({ latitude: 36, longitude: 128 });
  });

  test('iOS moves to the region that the zoom spans', () => {
    const { ref } = renderMap('ios');

    ref.current.setCamera(COUNTRY, { isAnimated: true });

    const longitudeDelta = expect.closeTo((360 * 390) / (256 * 2 ** 7));
    expect(mockCommands.animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: 36, longitudeDelta }),
      450,
    );
  });

  test('a move before the map is ready is applied when it is', () => {
    const { ref } = renderMap('android', {}, { isReady: false });
    ref.current.setCamera(COUNTRY, { isAnimated: true });

    emitMapEvent('mapReady');

    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
    expect(mockCommands.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 7 }));
  });

  test('Android reports the center of the view, not the mean of its edges', () => {
    const { onCameraSettled } = renderMap('android');
    const { north, south } = getVisibleBounds(COUNTRY, SIZE);
    const region = { ...toRegion(COUNTRY, SIZE), latitude: (north + south) / 2 };

    emitMapEvent('regionChangeComplete', region, { isGesture: true });

    const center = { lat: expect.closeTo(36, 6), lng: expect.closeTo(128, 6) };
    expect(onCameraSettled).toHaveBeenLastCalledWith({
      camera: { center, zoom: expect.closeTo(7) },
      isGesture: true,
    });
  });

  test('iOS reports a move after a touch as a gesture', () => {
    const { onCameraSettled } = renderMap('ios');
    touchMap();

    settleAt(COUNTRY);

    expect(onCameraSettled.mock.lastCall[0].isGesture).toBe(true);
  });

  test('iOS reports a move that a tap requested as programmatic', () => {
    const { ref, onCameraSettled } = renderMap('ios');
    touchMap();
    ref.current.setCamera(COUNTRY, { isAnimated: true });

    settleAt(COUNTRY);

    expect(onCameraSettled.mock.lastCall[0].isGesture).toBe(false);
  });

  test('a non-interactive map neither scrolls nor zooms', () => {
    renderMap('ios', { isInteractive: false });

    expect(getProps('MapView')).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('overlays', () => {
  test('a marker is anchored in the terms of both platforms', () => {
    renderMap('ios', { markers: [PIN] });

    expect(getProps('Marker')).toMatchObject({
      anchor: { x: 0.5, y: 0.9 },
      centerOffset: { x: 0, y: -20 },
    });
  });

  test('a marker redraws its bitmap after layout instead of tracking changes', () => {
    renderMap('android', { markers: [PIN] });

    fireEvent(screen.getByLabelText('Library'), 'layout');

    expect(getProps('Marker').tracksViewChanges).toBe(false);
    expect(mockCommands.redraw).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['closed', true],
    ['open', false],
  ])('a marker whose appearance becomes %s is remounted: %s', (appearanceKey, expected) => {
    const { update } = renderMap('android', { markers: [PIN] });
    const marker = screen.getByTestId('Marker');

    update({ markers: [{ ...PIN, appearanceKey }] });

    expect(screen.getByTestId('Marker') !== marker).toBe(expected);
  });

  test.each([
    ['changed', true, []],
    ['unchanged', false, [PIN]],
  ])(
    'a covered Android map with %s markers is replaced on return: %s',
    (_state, expected, markers) => {
      const { update } = renderMap('android', { markers: [PIN] });
      const mapView = screen.getByTestId('MapView');
      update({ markers });

      emitMapEvent('mapReady');

      expect(screen.getByTestId('MapView') !== mapView).toBe(expected);
    },
  );

  test('a tap on a marker is not also a tap on the map', () => {
    const { onPress } = renderMap('ios', { markers: [PIN] });
    touchMap();
    emitMapEvent('markerPress');

    emitMapEvent('press', { nativeEvent: {} });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a tap elsewhere is a tap on the map', () => {
    const { onPress } = renderMap('ios');
    touchMap();

    emitMapEvent('press', { nativeEvent: { action: 'press' } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('Android gets the dash pattern in pixels, with a square-ended line above the tiles', () => {
    const polyline = { id: 'leg', coordinates: [SEOUL.center], color: 'red', width: 4 };
    renderMap('android', { polylines: [{ ...polyline, isDashed: true }] });

    expect(getProps('Polyline')).toMatchObject({
      lineDashPattern: [8 * PixelRatio.get(), 6 * PixelRatio.get()],
      lineCap: 'butt',
      zIndex: 3,
    });
  });
});
