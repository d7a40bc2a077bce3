import { pickPrograms } from './programs';

const LIBRARY = { id: 'lib-001', region: 'seoul', nameI18n: { ko: '숲속도서관' } };
const TODAY = '2027-01-10';

const createListing = (overrides) => ({
  title: '겨울 독서 교실',
  venue: '숲속 도서관',
  audience: '초등학생 (3학년 이상)',
  start: '2027-01-11T10:00:00+09:00',
  end: '2027-01-15T12:00:00+09:00',
  source: 'https://example.org/1',
  ...overrides,
});

it('converts a listing at a catalog library to a row', () => {
  expect(pickPrograms([createListing({})], [LIBRARY], TODAY)).toEqual([
    {
      library_id: 'lib-001',
      title: '겨울 독서 교실',
      start_date: '2027-01-11',
      end_date: '2027-01-15',
      audience: 'child',
      sign_up_url: 'https://example.org/1',
    },
  ]);
});

it('omits a program at another library', () => {
  expect(pickPrograms([createListing({ venue: '아차산숲속도서관' })], [LIBRARY], TODAY)).toEqual(
    [],
  );
});

it('does not match a library of the same name outside Seoul', () => {
  expect(pickPrograms([createListing({})], [{ ...LIBRARY, region: 'busan' }], TODAY)).toEqual([]);
});

it('omits an ended program', () => {
  expect(pickPrograms([createListing({})], [LIBRARY], '2027-01-16')).toEqual([]);
});

it('merges two sessions of one day', () => {
  const listings = [createListing({}), createListing({ start: '2027-01-11T14:00:00+09:00' })];

  expect(pickPrograms(listings, [LIBRARY], TODAY)).toHaveLength(1);
});

const pickRow = (overrides) => pickPrograms([createListing(overrides)], [LIBRARY], TODAY)[0];
const ONE_DAY = { end: '2027-01-11T10:50:00+09:00' };

it('matches a venue that names a room of the library', () => {
  expect(pickRow({ venue: '숲속도서관 4층 어린이자료실' }).library_id).toBe('lib-001');
});

it.each([
  ['[주말교실_유아](1/11 10시 30분~) 왕관 만들기', '왕관 만들기'],
  ['[숲속도서관] 1-2월 / 함께 읽기 [동물기]', '함께 읽기 「동물기」'],
  ['[겨울 독서 교실]', '「겨울 독서 교실」'],
])('cleans the title %s', (title, expectedTitle) => {
  expect(pickRow({ title }).title).toBe(expectedTitle);
});

it.each([
  [undefined, 'unspecified'],
  ['초등학생과 양육자', 'family'],
])('maps the audience %s to %s', (audience, expectedAudience) => {
  expect(pickRow({ title: '어린이 교실', audience }).audience).toBe(expectedAudience);
});

it.each([
  ['both times', ONE_DAY, '10:00–10:50'],
  ['no end time', { end: '2027-01-11T23:59:00+09:00', endUnspecified: true }, '10:00'],
  ['the all-day flag', { ...ONE_DAY, allDay: true }, undefined],
  ['dates only', { start: '2027-01-11', end: '2027-01-11' }, undefined],
])('formats the schedule of a one-day listing with %s', (_, overrides, expectedSchedule) => {
  expect(pickRow(overrides).schedule).toBe(expectedSchedule);
});

it('lists the times of merged sessions', () => {
  const listings = [
    createListing(ONE_DAY),
    createListing({ start: '2027-01-11T14:00:00+09:00', end: '2027-01-11T14:50:00+09:00' }),
  ];

  expect(pickPrograms(listings, [LIBRARY], TODAY)[0].schedule).toBe('10:00–10:50, 14:00–14:50');
});

it('merges one session that is listed under two titles', () => {
  const listings = ['1월 주말교실 · 왕관 만들기', '왕관 만들기'].map((title) =>
    createListing({ ...ONE_DAY, title }),
  );

  expect(pickPrograms(listings, [LIBRARY], TODAY)).toMatchObject([{ title: '왕관 만들기' }]);
});
