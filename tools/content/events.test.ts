import { pickEvents } from './events';

const LIBRARIES = [{ lat: 37.5, lng: 127 }];
const TODAY = '2027-01-10';

const createEvent = (overrides) => ({
  title: '겨울 풍경전',
  kind: 'exhibition',
  venue: '시립미술관',
  lat: 37.5,
  lng: 127,
  start_date: '2027-01-01',
  end_date: '2027-02-01',
  ...overrides,
});

const pickFrom = (...overrides) => pickEvents(overrides.map(createEvent), LIBRARIES, TODAY);

it.each([
  ['ends today', { end_date: TODAY }, 1],
  ['ended yesterday', { end_date: '2027-01-09' }, 0],
  ['is 1.9 km away', { lat: 37.517 }, 1],
  ['is 2.1 km away', { lat: 37.519 }, 0],
  ['has no coordinate', { lat: NaN, lng: NaN }, 0],
])('an event that %s gives the expected row count', (_description, overrides, expectedCount) => {
  expect(pickFrom(overrides)).toHaveLength(expectedCount);
});

it('merges the listings of one event and fills in missing fields', () => {
  const events = pickFrom(
    { title: '[문화재단] 뮤지컬 [레베카]', price: '무료' },
    { title: '[서울] 레베카', price: '미상', url: 'https://example.org/' },
  );

  expect(events).toMatchObject([
    { title: '[문화재단] 뮤지컬 [레베카]', price: '무료', url: 'https://example.org/' },
  ]);
});

it('uses the earlier end date when two listings disagree', () => {
  expect(pickFrom({}, { end_date: '2027-01-20' })).toMatchObject([{ end_date: '2027-01-20' }]);
});

it('keeps two recitals on one date apart', () => {
  expect(
    pickFrom({ title: '김하나 피아노 독주회' }, { title: '이두리 피아노 독주회' }),
  ).toHaveLength(2);
});

it('keeps two runs of one title apart', () => {
  expect(pickFrom({}, { start_date: '2027-03-01', end_date: '2027-03-05' })).toHaveLength(2);
});
