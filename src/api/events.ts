import * as v from 'valibot';

import type { Coordinate } from '@/domain/geo';
import { EVENT_KINDS, type NearbyEvent } from '@/domain/nearbyEvent';

import { requestJson } from './client';
import { coordinateEntries, isoDateSchema } from './fieldSchemas';

const EVENT_RADIUS_METERS = 2000;

const eventsSchema: v.GenericSchema<unknown, NearbyEvent[]> = v.array(
  v.object({
    id: v.string(),
    title: v.string(),
    kind: v.picklist(EVENT_KINDS),
    venue: v.string(),
    ...coordinateEntries,
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    distanceMeters: v.number(),
    posterUrl: v.optional(v.string()),
    price: v.optional(v.string()),
    url: v.optional(v.string()),
  }),
);

/** Resolves to the events that have not ended, nearest first. */
export function fetchNearbyEvents({ lat, lng }: Coordinate): Promise<NearbyEvent[]> {
  return requestJson(eventsSchema, {
    url: '/events',
    params: { lat, lng, radius: EVENT_RADIUS_METERS },
  });
}
