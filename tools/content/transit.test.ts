import { parseDaejeonRoute } from './busStops';
import { pickBusStops, pickStations } from './transit';

const LIBRARY = { lat: 37.5, lng: 127 };

const getPointAt = (meters) => ({ lat: LIBRARY.lat + meters / 111_195, lng: LIBRARY.lng });
const createStop = (name, meters, routes = []) => ({ name, routes, ...getPointAt(meters) });
const listStopNames = (stops) => pickBusStops(stops, LIBRARY).map(({ name }) => name.ko);

it('merges both sides of a street, with their routes and the shorter walk', () => {
  const stops = [createStop('시청', 420, ['20', '7']), createStop('시청', 240, ['7', '100'])];

  expect(pickBusStops(stops, LIBRARY)).toEqual([
    {
      name: { ko: '시청' },
      mode: 'bus',
      routes: ['7', '20', '100'],
      walk_minutes: 4,
      estimated: true,
    },
  ]);
});

it.each([
  ['시청앞', '시청건너', '시청'],
  ['시청[동]', '시청[서]', '시청'],
  ['시청(공항방면)', '시청(종점)', '시청'],
  ['함월고.종갓집도서관', '종갓집도서관.함월고', '함월고·종갓집도서관'],
])('merges %s and %s as %s', (firstName, secondName, expected) => {
  expect(listStopNames([createStop(firstName, 100), createStop(secondName, 130)])).toEqual([
    expected,
  ]);
});

it('keeps distant stops with similar names apart', () => {
  const stops = [createStop('도서관', 50), createStop('도서관입구', 400)];

  expect(listStopNames(stops)).toEqual(['도서관', '도서관입구']);
});

it('omits a stop whose routes all stop nearer to the library', () => {
  const stops = [
    createStop('학교', 50, ['1']),
    createStop('시장', 250, ['1']),
    createStop('공원', 450, ['1', '2']),
  ];

  expect(listStopNames(stops)).toEqual(['학교', '공원']);
});

it('returns the three nearest bus stops', () => {
  const stops = ['학교', '시장', '공원', '병원'].map((name, index) =>
    createStop(name, 700 - index * 200),
  );

  expect(listStopNames(stops)).toEqual(['병원', '공원', '시장']);
});

it('omits bus stops beyond 800 m', () => {
  expect(listStopNames([createStop('학교', 790), createStop('시장', 810)])).toEqual(['학교']);
});

it('omits points where no passenger boards', () => {
  expect(listStopNames([createStop('요금소(미정차)', 50)])).toEqual([]);
});

it('lists night routes after regular routes', () => {
  const [entry] = pickBusStops(
    [createStop('시청', 50, ['N15', '2(심야)', '종로11', '402'])],
    LIBRARY,
  );

  expect(entry.routes).toEqual(['402', '종로11', '2(심야)', 'N15']);
});

it('returns the stations within 1.5 km with their lines and translations', () => {
  const stations = [
    { name: { ko: '다라', en: 'Dara' }, lines: ['1호선'], ...getPointAt(1510) },
    { name: { ko: '가나', en: 'Gana', ja: 'カナ' }, lines: ['2호선', 'KTX'], ...getPointAt(800) },
  ];

  expect(pickStations(stations, LIBRARY)).toEqual([
    {
      name: { ko: '가나', en: 'Gana', ja: 'カナ' },
      mode: 'subway',
      routes: ['2호선', 'KTX'],
      walk_minutes: 13,
      estimated: true,
    },
  ]);
});

it.each([
  ['123번(안산동원내동)', '123'],
  ['300충남대-산성동', '300'],
  ['32(17-50)', '32'],
  ['B2-4번(오송역)', 'B2-4'],
  ['첨단1번(탑립동)', '첨단1'],
  ['0A3', undefined],
  ['수원-거창', undefined],
])('parses the Daejeon route name %s as %s', (routeName, expected) => {
  expect(parseDaejeonRoute(routeName)).toBe(expected);
});
