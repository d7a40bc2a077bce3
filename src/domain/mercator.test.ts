import {
  areCamerasEqual,
  fitCamera,
  getAncestorTile,
  getMetersPerPoint,
  getTileAt,
  getTilesInBounds,
  getVisibleBounds,
  offsetCamera,
  projectCoordinate,
  unprojectPoint,
} from './mercator';

const SEOUL = { lat: 37.5663, lng: 126.9779 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };

test('projects the intersection of the equator and the prime meridian to the center', () => {
  expect(projectCoordinate({ lat: 0, lng: 0 }, 1)).toEqual({ x: 256, y: 256 });
});

test('unprojectPoint inverts projectCoordinate', () => {
  const { lat, lng } = unprojectPoint(projectCoordinate(SEOUL, 13.4), 13.4);

  expect([lat, lng]).toEqual([expect.closeTo(SEOUL.lat, 9), expect.closeTo(SEOUL.lng, 9)]);
});

test('finds the XYZ tile of Seoul City Hall', () => {
  expect(getTileAt(SEOUL, 14)).toEqual({ zoom: 14, x: 13970, y: 6344 });
});

test('an ancestor tile contains the same coordinate', () => {
  expect(getAncestorTile(getTileAt(SEOUL, 14), 9)).toEqual(getTileAt(SEOUL, 9));
});

test('a point covers 7.6 m in Seoul at zoom 14', () => {
  expect(getMetersPerPoint(SEOUL.lat, 14)).toBeCloseTo(7.6, 1);
});

test('a fitted camera has the coordinates on the edges of the limiting dimension', () => {
  const size = { width: 400, height: 100 };

  const bounds = getVisibleBounds(fitCamera([SEOUL, BUSAN], size), size);

  expect(bounds.north).toBeCloseTo(SEOUL.lat, 6);
  expect(bounds.south).toBeCloseTo(BUSAN.lat, 6);
  expect(bounds.west).toBeLessThan(SEOUL.lng);
  expect(bounds.east).toBeGreaterThan(BUSAN.lng);
});

test('lists the four tiles around the origin for bounds that span it', () => {
  expect(getTilesInBounds({ south: -1, west: -1, north: 1, east: 1 }, 1)).toHaveLength(4);
});

test.each([
  [0.5, true],
  [2, false],
])('cameras %d points apart are equal: %s', (x, expected) => {
  const camera = { center: SEOUL, zoom: 14 };

  expect(areCamerasEqual(camera, offsetCamera(camera, { x, y: 0 }))).toBe(expected);
});
