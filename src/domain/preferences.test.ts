import { resolveLanguage } from './preferences';

test.each([
  [['ko-KR'], 'ko'],
  [['ja-JP'], 'ja'],
  [['zh-Hant-TW'], 'zh'],
  [['yue-Hant-HK'], 'zh'],
  [['fr-FR'], 'en'],
  [['fr-FR', 'ko-KR'], 'ko'],
  [[], 'en'],
])('system locales %j resolve to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

test('a chosen language overrides the system locale', () => {
  expect(resolveLanguage('ja', ['ko-KR'])).toBe('ja');
});
