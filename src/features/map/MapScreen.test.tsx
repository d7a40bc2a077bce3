import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { getDistanceMeters, SEOUL_CENTER } from '@/domain/geo';
import { createLibrary, createWeeklyHours } from '@/testing/factories';
import { renderApp, setWindowSize } from '@/testing/renderApp';

const BUSAN = { lat: 35.158, lng: 129.06 };

const createNamedLibrary = (name, overrides = {}) =>
  createLibrary({ id: name, nameI18n: { ko: name }, ...overrides });
const getListedIds = () => screen.getByTestId('nearby-list').props.data.map(({ item }) => item.id);
const getCamera = () => screen.getByTestId('map').props.camera;
const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
const panMap = (center, zoom = 13) =>
  fireEvent(screen.getByTestId('map'), 'cameraSettled', {
    camera: { center, zoom },
    isGesture: true,
  });

const SEOUL_AND_BUSAN = {
  libraries: [createNamedLibrary('Busan', BUSAN), createNamedLibrary('Seoul')],
};

describe('the list', () => {
  const libraries = Array.from({ length: 35 }, (_, index) =>
    createNamedLibrary(`L${index}`, {
      lat: SEOUL_CENTER.lat - index * 0.01,
      parking: index === 34 ? 'free' : null,
    }),
  ).reverse();

  it('holds the nearest 30, nearest first', async () => {
    await renderApp({ dataset: { libraries } });

    expect(getListedIds()).toEqual(Array.from({ length: 30 }, (_, index) => `L${index}`));
  });

  it('applies a filter before taking the nearest 30', async () => {
    await renderApp({ dataset: { libraries } });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Parking' }));

    expect(getListedIds()).toEqual(['L34']);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderApp({ dataset: SEOUL_AND_BUSAN });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Children' }));
    expect(screen.getByText('No library matches these filters.')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(getListedIds()).toEqual(['Seoul', 'Busan']);
  });

  it('applies Open today to the new day after midnight', async () => {
    const closingRules = [{ type: 'weekly', weekday: 1 }];
    const library = createNamedLibrary('Closed Mondays', { closingRules });
    await renderApp({ dataset: { libraries: [library] }, time: '2027-01-17 23:59' });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Open today' }));
    expect(getListedIds()).toEqual(['Closed Mondays']);

    await advanceMinutes(1);

    expect(getListedIds()).toEqual([]);
  });

  it('re-renders only the status that changed on a clock tick', async () => {
    const weeklyHours = createWeeklyHours({ open: '09:00', close: '22:00' });
    const late = createNamedLibrary('Late', { weeklyHours });
    const early = createNamedLibrary('Early', { lat: 37.55 });
    await renderApp({ dataset: { libraries: [late, early] }, time: '2027-01-12 17:59' });
    // A component that renders again gives its elements new props objects.
    const getTextProps = () =>
      screen
        .getByTestId('nearby-list')
        .findAllByType(AppText)
        .map(({ props }) => props);
    const propsBefore = getTextProps();

    await advanceMinutes(1);

    const changedProps = getTextProps().filter((props) => !propsBefore.includes(props));
    expect(changedProps.map(({ children }) => children)).toEqual([
      'Closed · Opens tomorrow\u00a009:00',
    ]);
  });
});

describe('the pins', () => {
  it('follow the status across closing time', async () => {
    await renderApp({ time: '2027-01-12 17:59' });
    expect(screen.getByLabelText('Test Library, open now')).toBeOnTheScreen();

    await advanceMinutes(1);

    expect(screen.getByLabelText('Test Library, closed now')).toBeOnTheScreen();
  });

  it('split when their cluster is pressed', async () => {
    const libraries = [
      createNamedLibrary('A'),
      createNamedLibrary('B', { lat: 37.58, weeklyHours: {} }),
    ];
    await renderApp({ dataset: { libraries } });
    panMap(SEOUL_CENTER, 10);

    fireEvent.press(screen.getByLabelText('2 libraries, 1 open now. Zoom in'));

    expect(screen.getByLabelText('A, open now')).toBeOnTheScreen();
    expect(screen.getByLabelText('B, hours unknown')).toBeOnTheScreen();
  });

  it('open the library', async () => {
    await renderApp();

    fireEvent.press(screen.getByLabelText('Test Library, open now'));

    expect(await screen.findByText('A library for tests.')).toBeOnTheScreen();
  });
});

describe('Search this area', () => {
  it('sorts the list from the center of the map, and only when pressed', async () => {
    await renderApp({ dataset: SEOUL_AND_BUSAN });
    panMap(BUSAN);
    expect(getListedIds()).toEqual(['Seoul', 'Busan']);

    fireEvent.press(screen.getByRole('button', { name: 'Search this area' }));

    expect(getListedIds()).toEqual(['Busan', 'Seoul']);
    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('is not offered after a gesture that stays on the origin', async () => {
    await renderApp();

    panMap(getCamera().center, getCamera().zoom);

    expect(screen.queryByText('Search this area')).toBeNull();
  });
});

describe('the outdated chip', () => {
  it('disappears when its retry succeeds', async () => {
    let reply = 'offline';
    await renderApp({ api: { 'GET /data/version': () => reply } });
    const chip = await screen.findByRole('button', { name: 'Data may be outdated' });
    reply = { body: { version: 1 } };

    fireEvent.press(chip);

    expect(await screen.findByText('Library data is up to date')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Data may be outdated')).toBeNull());
  });
});

describe('on a wide screen', () => {
  it('keeps the selection and the camera through a rotation', async () => {
    await renderApp({ window: { width: 1180, height: 820 } });
    fireEvent.press(screen.getByTestId('library-row'));
    panMap(BUSAN);

    await act(async () => setWindowSize({ width: 820, height: 1180 }));

    expect(screen.getByText('A library for tests.')).toBeOnTheScreen();
    expect(getDistanceMeters(getCamera().center, BUSAN)).toBe(0);
  });
});
