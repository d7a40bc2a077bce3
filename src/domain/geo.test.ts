import { getDistanceMeters, isInKorea, SEOUL_CENTER, sortByDistance } from './geo';

const BUSAN = { lat: 35.1796, lng: 129.0756 };
const DAEJEON = { lat: 36.3504, lng: 127.3845 };

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceMeters({ lat: 36, lng: 127 }, { lat: 37, lng: 127 })).toBeCloseTo(111_195, 0);
});

test('sortByDistance puts the nearest item first', () => {
  const sorted = sortByDistance([BUSAN, DAEJEON], SEOUL_CENTER);
  expect(sorted.map(({ item }) => item)).toEqual([DAEJEON, BUSAN]);
});

test.each([
  ['Seoul', SEOUL_CENTER, true],
  ['Busan', BUSAN, true],
  ['Marado', { lat: 33.117, lng: 126.267 }, true],
  ['Baengnyeong', { lat: 37.96, lng: 124.67 }, true],
  ['Ulleung', { lat: 37.48, lng: 130.9 }, true],
  ['Goseong', { lat: 38.5, lng: 128.42 }, true],
  ['Fukuoka', { lat: 33.59, lng: 130.4 }, false],
  ['Tsushima', { lat: 34.65, lng: 129.46 }, false],
  ['London', { lat: 51.5, lng: -0.12 }, false],
])('isInKorea classifies %s', (_name, coordinate, expected) => {
  expect(isInKorea(coordinate)).toBe(expected);
});
