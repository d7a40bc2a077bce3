import { getPassengerLine } from './stationLines';
import { mergeStations } from './stations';

const createPlatform = (overrides) => ({
  ko: '가나',
  line: '2호선',
  lat: 37.5,
  lng: 127,
  ...overrides,
});

it.each([
  ['경인선', '1호선'],
  ['07호선', '7호선'],
  ['도시철도 7호선', '7호선'],
  ['인천지하철 2호선', '인천 2호선'],
  ['부산 경량도시철도 4호선', '부산 4호선'],
  ['경춘선', '경춘선'],
])('maps the source line %s to %s', (sourceName, expected) => {
  expect(getPassengerLine(sourceName)).toBe(expected);
});

it('merges nearby platforms of one name into an interchange', () => {
  const platforms = [createPlatform({ line: 'KTX', lat: 37.503 }), createPlatform({})];

  expect(mergeStations(platforms, [])).toMatchObject([{ lines: ['2호선', 'KTX'] }]);
});

it('keeps distant stations of one name apart', () => {
  const platforms = [createPlatform({}), createPlatform({ line: '부산 1호선', lat: 35.1 })];

  expect(mergeStations(platforms, [])).toHaveLength(2);
});

it('takes passenger lines from the capital area file rather than from track names', () => {
  const stations = mergeStations(
    [createPlatform({ line: '1호선' })],
    [
      { ko: '가나', line: '경의중앙선' },
      { ko: '다라', line: '1호선' },
    ],
  );

  expect(stations[0].lines).toEqual(['경의중앙선']);
});

it('romanizes a station that has no English name', () => {
  expect(mergeStations([createPlatform({})], [])[0].name.en).toBe('Gana');
});
