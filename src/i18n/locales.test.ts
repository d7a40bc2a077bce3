import { LANGUAGES } from '@/domain/library';

import { RESOURCES } from './i18n';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** English adds `key_one` beside `key` for the singular; the other languages have no plural. */
function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, [...new Set(message.match(/{{\w+}}/g))].sort()]),
  );
}

test.each(['ko', 'ja', 'zh'] as const)(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(getPlaceholdersByKey(RESOURCES[language])).toEqual(getPlaceholdersByKey(RESOURCES.en));
  },
);

test.each(LANGUAGES)('%s has no empty message', (language) => {
  expect(flattenMessages(RESOURCES[language]).filter(([, message]) => !message)).toEqual([]);
});
