import { getReadableTextColor } from './textContrast';

test.each([
  ['#0052A4', '#FFFFFF'],
  ['#747474', '#FFFFFF'],
  ['#777777', '#000000'],
  ['#FFCD12', '#000000'],
])('text on %s is %s', (backgroundColor, expectedColor) => {
  expect(getReadableTextColor(backgroundColor)).toBe(expectedColor);
});
