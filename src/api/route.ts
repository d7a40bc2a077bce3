import * as v from 'valibot';

import { formatCoordinate, type WalkingRoute } from '@/domain/courseLegs';
import type { Coordinate } from '@/domain/geo';

import { requestJson } from './client';
import { pathSchema } from './courseSchema';

const walkingRouteSchema: v.GenericSchema<unknown, WalkingRoute> = v.object({
  minutes: v.pipe(v.number(), v.integer(), v.minValue(1)),
  distanceMeters: v.pipe(v.number(), v.integer(), v.minValue(0)),
  path: pathSchema,
});

export function fetchWalkingRoute(from: Coordinate, to: Coordinate): Promise<WalkingRoute> {
  return requestJson(walkingRouteSchema, {
    url: '/route',
    params: { from: formatCoordinate(from), to: formatCoordinate(to) },
  });
}
