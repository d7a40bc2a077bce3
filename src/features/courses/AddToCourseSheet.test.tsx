import { fireEvent, screen } from '@testing-library/react-native';

import type { Course } from '@/domain/course';
import { createCourse, createStops } from '@/testing/courseFactories';
import { renderCourseList } from '@/testing/courseScreens';
import { createLibrary } from '@/testing/factories';
import { pressButton } from '@/testing/interactions';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-id' }));

async function openSheet(courses: Course[], libraryName = 'Second Library') {
  const library = createLibrary({ id: 'second', nameI18n: { ko: '둘째', en: libraryName } });
  await renderCourseList(courses, { dataset: { libraries: [library] } });
  fireEvent.press(screen.getByRole('button', { name: 'Map' }));
  fireEvent.press(await screen.findByTestId('library-row'));
  await pressButton('Add to course');
}

test.each([
  ['Second Library', 'A day at Second Library'],
  ['National Library for Children and Young Adults', 'A library day in Jongno-gu'],
])('a new course at %s has the title "%s"', async (libraryName, expectedTitle) => {
  await openSheet([], libraryName);

  await pressButton('Start a new course');

  expect(screen.getByLabelText('Course title')).toHaveDisplayValue(expectedTitle);
});

test('a new course asks before it is left unsaved', async () => {
  await openSheet([]);
  await pressButton('Start a new course');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the library joins a saved course as its last stop', async () => {
  await openSheet([createCourse()]);

  await pressButton(/Test course/);

  expect(screen.getByLabelText('Stop 4, Second Library')).toBeOnTheScreen();
});

test('a course of ten stops cannot be joined', async () => {
  await openSheet([createCourse({ stops: createStops(10) })]);

  expect(screen.getByRole('button', { name: /Max 10 stops/ })).toBeDisabled();
});
