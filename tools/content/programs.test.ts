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
