import { parseShareId } from './courseLink';

test.each([
  ['chaekgil://c/abc123', 'abc123'],
  ['https://links.example/c/abc123', 'abc123'],
  ['https://links.example/c/abc123/?lang=ja#top', 'abc123'],
  ['https://links.example/c/abc123/preview.png', undefined],
  ['https://links.example/c/', undefined],
  ['chaekgil://c/..%2Fdata', undefined],
  ['chaekgil://expo-development-client/?url=https://links.example/c/abc123', undefined],
])('%s has the share id %s', (url, expected) => {
  expect(parseShareId(url)).toBe(expected);
});
