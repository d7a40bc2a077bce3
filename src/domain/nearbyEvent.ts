import type { components } from '../api/schema.generated';

export type NearbyEvent = components['schemas']['NearbyEvent'];
export type EventKind = NearbyEvent['kind'];

export const EVENT_KINDS = ['performance', 'exhibition'] as const satisfies readonly EventKind[];
