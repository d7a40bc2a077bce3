import { isWebUrl } from './webUrl';

test.each(['https://example.org/a', 'HTTP://example.org'])('accepts %s', (url) => {
  expect(isWebUrl(url)).toBe(true);
});

test.each(['javascript:alert(1)', 'intent://x', 'file:///a', 'example.org', 'https://', undefined])(
  'rejects %s',
  (url) => {
    expect(isWebUrl(url)).toBe(false);
  },
);
