import { getTextStyle, joinHangulSyllables } from './typography';

test.each([
  ['청운문학도서관', 'GowunBatang-Bold'],
  ['Cheongun Literature Library', 'Lora-SemiBold'],
  ['開館時間', undefined],
])('the heading %s uses the font %s', (text, expected) => {
  expect(getTextStyle('heading', text).fontFamily).toBe(expected);
});

test('word joiners leave only spaces as line break opportunities', () => {
  expect(joinHangulSyllables('오늘 휴관')).toBe('오\u2060늘 휴\u2060관');
});
