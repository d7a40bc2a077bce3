import type { Program } from '@/domain/library';
import type { NearbyEvent } from '@/domain/nearbyEvent';

export function createProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: overrides.title?.ko ?? 'program-test',
    libraryId: 'lib-test',
    title: { ko: 'Poetry circle' },
    startDate: '2027-01-09',
    endDate: '2027-01-30',
    audience: 'adult',
    ...overrides,
  };
}

export function createEvent(overrides: Partial<NearbyEvent> = {}): NearbyEvent {
  return {
    id: overrides.title ?? 'event-test',
    title: 'Ink and paper',
    kind: 'exhibition',
    venue: 'City gallery',
    lat: 37.58,
    lng: 126.97,
    startDate: '2027-01-01',
    endDate: '2027-02-28',
    distanceMeters: 450,
    ...overrides,
  };
}
