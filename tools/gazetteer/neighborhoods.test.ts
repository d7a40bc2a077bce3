import { getCommonName } from './neighborhoods';

it.each([
  ['성수1가1동', '성수동'],
  ['성수동2가', '성수동'],
  ['상계3·4동', '상계동'],
  ['종로1가', undefined],
  ['익선동', undefined],
])('derives the common name of %s: %s', (name, expected) => {
  expect(getCommonName(name)).toBe(expected);
});
