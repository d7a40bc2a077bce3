import { createStops } from '../testing/courseFactories';
import { resolveLegs } from './courseLegs';
import { getSeparationZoom, positionLegLabels } from './courseMarkers';

function getLabels(stopCount: number, zoom: number) {
  const stops = createStops(stopCount);
  return positionLegLabels(stops, resolveLegs(stops, {}), zoom);
}

test('a label stays on the middle of a long leg', () => {
  const [{ coordinate }] = getLabels(2, 16);

  expect(coordinate.lat).toBeCloseTo(37.57725, 5);
  expect(coordinate.lng).toBeCloseTo(126.973, 5);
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
