import { i18n } from '../i18n/i18n';
import { KIND_TAGS, LANGUAGES } from './library';
import { listKindKeys } from './librarySearchKeys';
import { toSearchKey } from './searchKey';

it.each(LANGUAGES)('matches every kind by the label that the app shows in %s', (language) => {
  const t = i18n.getFixedT(language);
  const unmatchedLabels = KIND_TAGS.map((kind) => [kind, t(`kinds.${kind}`)]).filter(
    ([kind, label]) => !listKindKeys(kind).includes(toSearchKey(label)),
  );

  expect(unmatchedLabels).toEqual([]);
});

it('returns no keys for a kind from a newer dataset', () => {
  expect(listKindKeys('planetarium')).toEqual([]);
});
