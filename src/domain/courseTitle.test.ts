import titleCases from '../../test-cases/course-titles.json';
import { getTitleError, normalizeTitle } from './courseTitle';

test.each(titleCases)(
  'a title of $name has validity $isValid',
  ({ text, repeatCount, isValid }) => {
    expect(getTitleError(text.repeat(repeatCount)) === undefined).toBe(isValid);
  },
);

test('a pasted line break becomes one space', () => {
  expect(normalizeTitle(' Saturday\r\nout ')).toBe('Saturday out');
});
