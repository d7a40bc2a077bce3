import { act, fireEvent, screen } from '@testing-library/react-native';

import { getCourse } from '@/stores/courseStore';
import { createCourse, createPlace, createRoute, createStops } from '@/testing/courseFactories';
import { renderEditor } from '@/testing/courseScreens';
import { createLibrary } from '@/testing/factories';
import { failStorageWrites } from '@/testing/fakeAdapters';
import { flushTimers, pressButton } from '@/testing/interactions';

const CLOSED_ON_MONDAYS = {
  libraries: [createLibrary({ closingRules: [{ type: 'weekly', weekday: 1 }] })],
};

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

function queryCalendarLegend() {
  return screen.queryByTestId('calendar-legend', { includeHiddenElements: true });
}

function typeTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Course title'), title);
}

describe('walking legs', () => {
  test('shows routed minutes without the estimate mark', async () => {
    await renderEditor(createCourse(), { api: { 'GET /route': { body: createRoute(11) } } });

    expect(screen.getByText('3 stops · 22 min on foot')).toBeOnTheScreen();
  });

  test('marks the total and dashes the leg when routing fails', async () => {
    await renderEditor(createCourse({ stops: createStops(2) }));

    expect(screen.getByText('2 stops · ≈ 8 min on foot')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.polylines).toMatchObject([{ isDashed: true }]);
  });

  test('ignores a late route for a leg whose stop has been removed', async () => {
    const resolvers: ((reply: { body: unknown }) => void)[] = [];
    const api = {
      'GET /route': () => new Promise<{ body: unknown }>((resolve) => resolvers.push(resolve)),
    };
    await renderEditor(createCourse(), { api });
    await pressButton('Remove Place 1');

    resolvers[0]({ body: createRoute(55) });
    await flushTimers();

    expect(screen.getByText('2 stops · ≈ 16 min on foot')).toBeOnTheScreen();
  });

  test('saves the routed path with the course', async () => {
    await renderEditor(createCourse(), { api: { 'GET /route': { body: createRoute(11) } } });

    await pressButton('Save');

    expect(getCourse('course-1')?.stops[1]).toMatchObject({
      legWalkMinutes: 11,
      legPath: createRoute(11).path,
      isLegEstimated: false,
    });
  });
});

describe('stops', () => {
  test('Add stop searches within 1.5 km of the last stop', async () => {
    const { requests } = await renderEditor(createCourse());

    await pressButton('Add stop');

    const { lat, lng } = createPlace(2);
    expect(requests.find(({ url }) => url === '/places')?.params).toEqual({
      lat,
      lng,
      radius: 1500,
    });
  });

  test('Add stop omits places that are in the course', async () => {
    await renderEditor(createCourse(), {
      api: { 'GET /places': { body: [2, 3].map(createPlace) } },
    });

    await pressButton('Add stop');

    expect(await screen.findByTestId('place-row')).toHaveTextContent(/Place 3/);
  });

  test('Add stop says so when nothing is nearby', async () => {
    await renderEditor(createCourse(), { api: { 'GET /places': { body: [] } } });

    await pressButton('Add stop');

    expect(await screen.findByText(/no places to add around here/)).toBeOnTheScreen();
  });

  test('Move down reorders without dragging', async () => {
    await renderEditor(createCourse());

    fireEvent.press(screen.getAllByTestId('course-stop')[0]);
    await pressButton('Move down');

    expect(screen.getByLabelText('Stop 2, Test Library')).toBeOnTheScreen();
  });

  test('Undo returns a removed stop to its index', async () => {
    await renderEditor(createCourse());

    await pressButton('Remove Place 1');
    await pressButton('Undo');

    expect(screen.getByLabelText('Stop 2, Place 1')).toBeOnTheScreen();
  });

  test('removing the last library blocks saving and says why', async () => {
    await renderEditor(createCourse());

    await pressButton('Remove Test Library');

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('Add a library to save this course.')).toBeOnTheScreen();
  });

  test('a course emptied of stops can get its library back', async () => {
    await renderEditor(createCourse({ stops: createStops(1) }));

    await pressButton('Remove Test Library');
    await pressButton('Restore Test Library');

    expect(getSaveButton()).toBeEnabled();
  });

  test('a library that left the catalog keeps its name', async () => {
    await renderEditor(createCourse(), {
      dataset: { libraries: [createLibrary({ id: 'other' })] },
    });

    expect(screen.getAllByTestId('course-stop')[0]).toHaveTextContent(
      /Test LibraryNo longer in this guide/,
    );
  });
});

describe('title and date', () => {
  test.each([
    ['', 'Give the course a title'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('the title "%s" blocks saving with its error', async (title, expectedError) => {
    await renderEditor(createCourse());

    typeTitle(title);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('choosing a closing day warns', async () => {
    await renderEditor(createCourse(), { dataset: CLOSED_ON_MONDAYS });

    await pressButton('Add date');
    await pressButton('Mon, Jan 18 · Library closed');

    expect(screen.getByText('Test Library is closed on Mon, Jan 18.')).toBeOnTheScreen();
  });

  test('the calendar’s legend shows a day on which the library is closed', async () => {
    await renderEditor(createCourse(), { dataset: CLOSED_ON_MONDAYS });

    await pressButton('Add date');

    expect(queryCalendarLegend()).toHaveTextContent('18Library closed');
  });

  test('a month without a closing day has no legend', async () => {
    await renderEditor(createCourse(), { dataset: { libraries: [createLibrary()] } });

    await pressButton('Add date');

    expect(queryCalendarLegend()).toBeNull();
  });

  test('a closed library says when it next opens', async () => {
    await renderEditor(createCourse({ date: '2027-01-18' }), { dataset: CLOSED_ON_MONDAYS });

    expect(screen.getAllByTestId('course-stop')[0]).toHaveTextContent(
      /Closed that dayOpens Jan 19 09:00/,
    );
  });

  test('the warning moves the course to the next open date', async () => {
    await renderEditor(createCourse({ date: '2027-01-18' }), { dataset: CLOSED_ON_MONDAYS });

    await pressButton('Go on Tue, Jan 19 instead');

    expect(screen.getByText('Open 09:00–18:00 that day')).toBeOnTheScreen();
  });

  test('a past closing day gives no warning', async () => {
    await renderEditor(createCourse({ date: '2027-01-11' }), { dataset: CLOSED_ON_MONDAYS });

    expect(screen.queryByText(/is closed on/)).toBeNull();
  });
});

describe('leaving', () => {
  test('an unchanged course closes without a question', async () => {
    await renderEditor(createCourse());

    await pressButton('Back');

    expect(screen.queryByLabelText('Course title')).toBeNull();
  });

  test('Keep editing keeps the changes', async () => {
    await renderEditor(createCourse());
    typeTitle('Edited');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Edited');
  });

  test('Discard restores the saved course', async () => {
    await renderEditor(createCourse());
    typeTitle('Edited');

    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/Test course/);

    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Test course');
  });

  test('the Android back action asks about unsaved changes', async () => {
    const { adapters } = await renderEditor(createCourse());
    typeTitle('Edited');

    act(jest.mocked(adapters.systemUi.subscribeToBackAction).mock.lastCall![0]);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the edit', async () => {
    const { adapters } = await renderEditor(createCourse());
    typeTitle('Edited');
    failStorageWrites(adapters);

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Edited');
  });
});
