import { createLibrary, PUBLIC_HOLIDAYS } from '../testing/factories';
import { filterLibraries } from './libraryFilters';

const SUNDAY = { today: '2027-01-17', publicHolidays: PUBLIC_HOLIDAYS };

it.each([
  ['openToday', 'hours today', {}, true],
  ['openToday', 'a closing rule today', { closingRules: [{ type: 'weekly', weekday: 0 }] }, false],
  ['openToday', 'unknown hours today', { weeklyHours: {} }, false],
  ['children', 'the children kind', { kindTags: ['children'] }, true],
  ['children', 'the picture book kind', { kindTags: ['pictureBook'] }, true],
  ['children', "a children's room", { amenities: ['childrenRoom'] }, true],
  ['children', 'nothing for children', {}, false],
  ['parking', 'free parking', { parking: 'free' }, true],
  ['parking', 'paid parking', { parking: 'paid' }, true],
  ['parking', 'no parking', { parking: 'none' }, false],
  ['parking', 'unknown parking', { parking: null }, false],
])('applies %s to a library with %s', (filter, _, overrides, isMatch) => {
  const library = createLibrary(overrides);

  expect(filterLibraries([library], [filter], SUNDAY)).toEqual(isMatch ? [library] : []);
});

it('requires every filter', () => {
  const libraries = [createLibrary({ parking: 'free' })];

  expect(filterLibraries(libraries, ['parking', 'children'], SUNDAY)).toEqual([]);
});
