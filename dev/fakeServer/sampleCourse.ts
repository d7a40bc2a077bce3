import dataset from '../../assets/data/dataset.json';
import {
  type CourseContent,
  createLibraryStop,
  createPlaceStop,
  type Place,
} from '../../src/domain/course';
import { attachLegs, getLegEndpoints, type WalkingRoute } from '../../src/domain/courseLegs';
import { type Coordinate, getDistanceMeters } from '../../src/domain/geo';
import type { Library } from '../../src/domain/library';

export const SAMPLE_LIBRARY = dataset.libraries[0] as Library;
export const SAMPLE_SHARE_ID = '0123456789abcdef0123456789abcdef';

/** Name, category, and the offset from the library in thousandths of a degree north and east. */
const PLACE_ROWS: [string, Place['category'], number, number][] = [
  ['샘플 국숫집', 'restaurant', -2, 4],
  ['샘플 전망대', 'attraction', -4, 9],
  ['샘플 만둣집', 'restaurant', -6, 6],
  ['샘플 미술관', 'attraction', -7, 2],
  ['샘플 찻집', 'restaurant', -7.5, 2.5],
  ['샘플 정원', 'attraction', -9, 0],
  ['샘플 빵집', 'restaurant', -10, 4],
  ['샘플 근현대 생활사 박물관 별관 전시실', 'attraction', -11, 6],
  ['샘플 밥집', 'restaurant', -10, 9],
  ['샘플 시장', 'attraction', -9, 12],
];

export const SAMPLE_PLACES = PLACE_ROWS.map(([name, category, north, east], index) => {
  const coordinate = {
    lat: SAMPLE_LIBRARY.lat + north / 1000,
    lng: SAMPLE_LIBRARY.lng + east / 1000,
  };
  return {
    externalId: `sample-${index + 1}`,
    name,
    category,
    address: `샘플시 샘플로 ${index + 1}`,
    distanceMeters: Math.round(getDistanceMeters(SAMPLE_LIBRARY, coordinate)),
    ...coordinate,
  };
});

/** A route that turns one corner. */
export function createSampleRoute(from: Coordinate, to: Coordinate): WalkingRoute {
  return { minutes: 9, distanceMeters: 700, path: [from, { lat: to.lat, lng: from.lng }, to] };
}

/** The first leg is routed, and the others are estimates. */
export function createSampleCourse(stopCount = 3): CourseContent {
  const stops = [
    createLibraryStop(SAMPLE_LIBRARY),
    ...SAMPLE_PLACES.slice(0, stopCount - 1).map(createPlaceStop),
  ];
  const routes = getLegEndpoints(stops.slice(0, 2)).map(({ key, from, to }) => [
    key,
    createSampleRoute(from, to),
  ]);
  return { title: '샘플 코스', stops: attachLegs(stops, Object.fromEntries(routes)) };
}
