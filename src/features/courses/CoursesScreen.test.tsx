import { fireEvent, screen } from '@testing-library/react-native';

import { createCourse } from '@/testing/courseFactories';
import { renderCourseList, renderEditor } from '@/testing/courseScreens';
import { pressButton } from '@/testing/interactions';

const TABLET = { window: { width: 1180, height: 820 } };

function runDeleteAction() {
  fireEvent(screen.getByTestId('course-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('a row shows the date, the title and the stop count', async () => {
  await renderCourseList([createCourse({ date: '2027-01-16' })]);

  expect(screen.getByTestId('course-row')).toHaveTextContent(/Sat, Jan 16Test course3 stops/);
});

test('the empty state leads to the map', async () => {
  await renderCourseList([]);

  await pressButton('Find a library');

  expect(screen.getByRole('button', { name: 'Map' })).toBeSelected();
});

test('the screen reader’s Delete action can be undone', async () => {
  await renderCourseList([createCourse()]);

  runDeleteAction();
  expect(screen.queryByTestId('course-row')).toBeNull();
  await pressButton('Undo');

  expect(screen.getByTestId('course-row')).toBeOnTheScreen();
});

test('the editor’s Delete button returns to the list', async () => {
  await renderEditor(createCourse());

  await pressButton('Delete course');

  expect(screen.getByText('No courses yet – start from a library')).toBeOnTheScreen();
});

test('on a tablet, choosing another course asks about unsaved changes first', async () => {
  await renderCourseList([createCourse(), createCourse({ id: 'other', title: 'Other' })], TABLET);
  await pressButton(/Test course/);
  fireEvent.changeText(screen.getByLabelText('Course title'), 'Edited');

  await pressButton(/^Other/);
  expect(screen.getByLabelText('Course title', { includeHiddenElements: true })).toHaveDisplayValue(
    'Edited',
  );
  await pressButton('Discard');

  expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Other');
});

test('on a tablet, deleting the open course empties the pane', async () => {
  await renderEditor(createCourse(), TABLET);

  runDeleteAction();

  expect(screen.queryByLabelText('Course title')).toBeNull();
});
