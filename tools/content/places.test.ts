import { pickPlaces } from './places';

const LIBRARY = { lat: 37.5, lng: 127 };

const createPlace = (name, meters, category = 'attraction') => ({
  external_id: `${name}-${meters}`,
  name,
  category,
  lat: LIBRARY.lat + meters / 111_195,
  lng: LIBRARY.lng,
  address: '서울특별시 중구 세종대로 1',
});

/** Returns distinct places, 10 m apart, from `firstMeters` on. */
const createPlaces = (count, category, firstMeters) =>
  Array.from({ length: count }, (_, index) =>
    createPlace(String.fromCharCode(0xac00 + index), firstMeters + index * 10, category),
  );

const listNames = (places) => pickPlaces(places, [LIBRARY]).map(({ name }) => name);
const countAttractions = (places) =>
  places.filter(({ category }) => category === 'attraction').length;

it('picks ten of each category although all restaurants are nearer', () => {
  const places = [...createPlaces(25, 'restaurant', 0), ...createPlaces(25, 'attraction', 900)];

  const pickedPlaces = pickPlaces(places, [LIBRARY]);

  expect(pickedPlaces).toHaveLength(20);
  expect(countAttractions(pickedPlaces)).toBe(10);
});

it('fills the 20 places with restaurants when attractions are few', () => {
  const places = [...createPlaces(25, 'restaurant', 0), ...createPlaces(3, 'attraction', 900)];

  const pickedPlaces = pickPlaces(places, [LIBRARY]);

  expect(pickedPlaces).toHaveLength(20);
  expect(countAttractions(pickedPlaces)).toBe(3);
});

it('omits places beyond 1.5 km', () => {
  expect(listNames([createPlace('공원', 1490), createPlace('폭포', 1510)])).toEqual(['공원']);
});

it.each(['시립도서관', '한옥호텔', '골목책방', '중앙병원'])('omits %s', (name) => {
  expect(listNames([createPlace(name, 100)])).toEqual([]);
});

it.each([
  ['호수 공원', '호수공원', 600],
  ['수원 화성행궁', '화성행궁', 50],
  ['부산박물관', '부산시립박물관', 50],
])('merges %s and %s at a distance of %d m', (firstName, secondName, meters) => {
  expect(listNames([createPlace(firstName, 0), createPlace(secondName, meters)])).toEqual([
    firstName,
  ]);
});

it('keeps a restaurant that is named after the attraction beside it', () => {
  const places = [createPlace('석파정', 0), createPlace('석파정 식당', 20, 'restaurant')];

  expect(listNames(places)).toEqual(['석파정', '석파정 식당']);
});

it('returns a place near two libraries once', () => {
  expect(pickPlaces([createPlace('공원', 100)], [LIBRARY, { lat: 37.501, lng: 127 }])).toHaveLength(
    1,
  );
});
