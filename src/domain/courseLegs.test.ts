import { createRoute, createStops } from '../testing/courseFactories';
import { moveStop } from './course';
import {
  attachLegs,
  estimateRoute,
  getLegEndpoints,
  getPathMidpoint,
  getStoredLegs,
  getWalkTotal,
  resolveLegs,
} from './courseLegs';

const STOPS = createStops(3);
const FIRST_LEG_ROUTES = { [getLegEndpoints(STOPS)[0].key]: createRoute(11) };

test('an estimate is the straight line × 1.3 at 80 m a minute', () => {
  // The points are 1,112 m apart.
  const route = estimateRoute({ lat: 37, lng: 127 }, { lat: 37.01, lng: 127 });

  expect(route).toMatchObject({ distanceMeters: 1446, minutes: 18 });
});

test('an estimate between equal points is one minute', () => {
  expect(estimateRoute({ lat: 37, lng: 127 }, { lat: 37, lng: 127 }).minutes).toBe(1);
});

test('a leg without a route is estimated', () => {
  expect(resolveLegs(STOPS, FIRST_LEG_ROUTES)).toMatchObject([
    { minutes: 11, isEstimated: false },
    { minutes: 8, isEstimated: true },
  ]);
});

test('a route does not apply to the leg that takes its index after a move', () => {
  const legs = resolveLegs(moveStop(STOPS, 2, 1), FIRST_LEG_ROUTES);

  expect(legs.map((leg) => leg.isEstimated)).toEqual([true, true]);
});

test('a route follows its two stops to another index', () => {
  expect(resolveLegs(moveStop(STOPS, 2, 0), FIRST_LEG_ROUTES)[1].minutes).toBe(11);
});

test('routed and estimated legs survive being stored', () => {
  const storedStops = JSON.parse(JSON.stringify(attachLegs(STOPS, FIRST_LEG_ROUTES)));

  expect(getStoredLegs(storedStops)).toEqual(resolveLegs(STOPS, FIRST_LEG_ROUTES));
});

test('a stop that moves to the front loses its stored leg', () => {
  const stops = moveStop(attachLegs(STOPS, FIRST_LEG_ROUTES), 1, 0);

  expect(attachLegs(stops, {})[0]).not.toHaveProperty('legWalkMinutes');
});

test('one estimated leg makes the total an estimate', () => {
  expect(getWalkTotal(resolveLegs(STOPS, FIRST_LEG_ROUTES))).toMatchObject({
    minutes: 19,
    isEstimated: true,
  });
});

test('the midpoint of a path is found by distance, not by index', () => {
  const path = [37, 37, 37.001, 37.01].map((lat) => ({ lat, lng: 127 }));

  expect(getPathMidpoint(path).lat).toBeCloseTo(37.005, 6);
});
