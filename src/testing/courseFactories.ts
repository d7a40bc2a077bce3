import { type Course, createLibraryStop, createPlaceStop, type Stop } from '@/domain/course';
import { attachLegs, type RoutesByLegKey } from '@/domain/courseLegs';

import { createLibrary } from './factories';

export const LIBRARY_STOP = createLibraryStop(createLibrary());

/** Place `number` is `number` × 500 m north of the test library. */
export function createPlace(number: number) {
  const { lat, lng } = LIBRARY_STOP.library;
  return {
    externalId: `place-${number}`,
    name: `Place ${number}`,
    category: 'restaurant' as const,
    address: `${number} Test-ro`,
    lat: Number((lat + number * 0.0045).toFixed(4)),
    lng,
    distanceMeters: number * 500,
  };
}

/** The test library, then places 1, 2 and so on. */
export function createStops(stopCount: number): Stop[] {
  const places = Array.from({ length: stopCount - 1 }, (_, index) => createPlace(index + 1));
  return [LIBRARY_STOP, ...places.map(createPlaceStop)];
}

export function createRoute(minutes: number) {
  const path = [
    { lat: 37.575, lng: 126.973 },
    { lat: 37.577, lng: 126.975 },
  ];
  return { minutes, distanceMeters: minutes * 80, path };
}

export function createCourse(overrides: Partial<Course> = {}, routes: RoutesByLegKey = {}): Course {
  return {
    id: 'course-1',
    title: 'Test course',
    createdAt: '2027-01-10T00:00:00.000Z',
    updatedAt: '2027-01-10T00:00:00.000Z',
    ...overrides,
    stops: attachLegs(overrides.stops ?? createStops(3), routes),
  };
}
