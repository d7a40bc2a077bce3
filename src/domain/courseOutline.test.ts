import { createStops } from '../testing/courseFactories';
import { resolveLegs } from './courseLegs';
import { projectOutline } from './courseOutline';

function getStopPoints(stopCount: number) {
  const stops = createStops(stopCount);
  return projectOutline(
    stops,
    resolveLegs(stops, {}),
    { width: 300, height: 200 },
    20,
  ).stopPoints.map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

test('a northward course runs from the bottom margin to the top margin', () => {
  expect(getStopPoints(2)).toEqual([
    [150, 180],
    [150, 20],
  ]);
});

test('a single stop is centered', () => {
  expect(getStopPoints(1)).toEqual([[150, 100]]);
});
