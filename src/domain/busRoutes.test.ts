import { getBusRouteColor } from './busRoutes';

const BLUE = '#2F5FB8';
const GREEN = '#2F7D32';
const RED = '#C62F2F';

describe('getBusRouteColor', () => {
  it.each([
    ['seoul', '272', BLUE],
    ['seoul', '702A', BLUE],
    ['seoul', '1020', GREEN],
    ['seoul', '6716', GREEN],
    ['seoul', '종로09', GREEN],
    ['seoul', '은평08-2', GREEN],
    ['seoul', '9401-1', RED],
    ['seoul', '01A', '#8F6A00'],
    ['seoul', 'N26', '#2B3566'],
    ['seoul', '6002', '#7D6246'],
    ['busan', '1003', RED],
    ['busan', '5-1', BLUE],
    ['busan', '해운대구2', GREEN],
    ['daejeon', '2', RED],
    ['daejeon', '41', GREEN],
  ] as const)('colors %s route %s %s', (region, route, expectedColor) => {
    expect(getBusRouteColor(region, route)).toBe(expectedColor);
  });

  it.each([
    ['seoul', '서울01출근'],
    ['daejeon', '311'],
    ['gyeonggi', '272'],
  ] as const)('returns undefined for %s route %s', (region, route) => {
    expect(getBusRouteColor(region, route)).toBeUndefined();
  });
});
