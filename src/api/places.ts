import * as v from 'valibot';

import { NEARBY_RADIUS_METERS, type PlaceCategory } from '@/domain/course';
import type { Coordinate } from '@/domain/geo';

import { requestJson } from './client';
import { placeSchema } from './courseSchema';
import type { components } from './schema.generated';

export type NearbyPlace = components['schemas']['NearbyPlace'];

const nearbyPlacesSchema: v.GenericSchema<unknown, NearbyPlace[]> = v.array(
  v.object({ ...placeSchema.entries, distanceMeters: v.number() }),
);

/** Without `category`, returns both categories. */
export function fetchNearbyPlaces(
  { lat, lng }: Coordinate,
  category: PlaceCategory | undefined,
): Promise<NearbyPlace[]> {
  return requestJson(nearbyPlacesSchema, {
    url: '/places',
    params: { lat, lng, radius: NEARBY_RADIUS_METERS, category },
  });
}
