import { createPlace, createStops, LIBRARY_STOP } from '../testing/courseFactories';
import { createPlaceStop } from './course';
import { resolveLegs } from './courseLegs';
import { getSeparationZoom, positionLegLabels } from './courseMarkers';

function getLabels(stopCount: number, zoom: number) {
  const stops = createStops(stopCount);
  return positionLegLabels(stops, resolveLegs(stops, {}), zoom);
}

test('a label stays on the middle of a long northward leg', () => {
  const [{ coordinate }] = getLabels(2, 16);

  expect(coordinate.lat).toBeCloseTo(37.57725, 5);
  expect(coordinate.lng).toBeCloseTo(126.973, 5);
});

test.each([
  ['an eastward', 37.575],
  ['a south-eastward', 37.573],
])('the label of %s leg is north of its line', (_direction, lat) => {
  const stops = [LIBRARY_STOP, createPlaceStop({ ...createPlace(1), lat, lng: 126.979 })];

  const [{ coordinate }] = positionLegLabels(stops, resolveLegs(stops, {}), 15);

  expect(coordinate.lat).toBeGreaterThan((LIBRARY_STOP.library.lat + lat) / 2 + 0.0005);
});

test('a label moves aside when the markers would cover it', () => {
  expect(getLabels(2, 13)[0].coordinate.lng).toBeGreaterThan(126.974);
});

test('labels with no room are omitted', () => {
  expect(getLabels(10, 6).length).toBeLessThan(9);
});

test('stops 500 m apart are separated just above the street zoom', () => {
  expect(getSeparationZoom(createStops(3))).toBeCloseTo(14.4, 1);
});
