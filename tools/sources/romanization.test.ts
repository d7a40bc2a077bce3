import { romanizeAreaName, romanizeName } from './romanization';

it.each([
  ['시청', 'Sicheong'],
  ['왕십리', 'Wangsimni'],
  ['덕양', 'Deogyang'],
  ['강일', 'Gangil'],
  ['묵호', 'Mukho'],
])('romanizes the name %s as %s', (name, expected) => {
  expect(romanizeName(name)).toBe(expected);
});

it.each([
  ['종로구', 'Jongno-gu'],
  ['삼죽면', 'Samjuk-myeon'],
  ['성수동1가', 'Seongsu-dong 1-ga'],
  ['성수1가2동', 'Seongsu 1-ga 2-dong'],
  ['가로수길', 'Garosugil'],
])('romanizes the area %s as %s', (name, expected) => {
  expect(romanizeAreaName(name)).toBe(expected);
});
