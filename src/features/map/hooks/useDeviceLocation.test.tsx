import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getDistanceMeters, SEOUL_CENTER } from '@/domain/geo';
import { createLibrary } from '@/testing/factories';
import { renderApp } from '@/testing/renderApp';

const BUSAN = { lat: 35.158, lng: 129.06 };
const TOKYO = { lat: 35.68, lng: 139.77 };
const BANNER_TEXT = 'Location off – search a station or area';

async function renderMap(permission, overrides = {}) {
  AppState.addEventListener.mockClear();
  const location = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => 'granted'),
    getPosition: jest.fn(async () => BUSAN),
    openSettings: jest.fn(async () => undefined),
    ...overrides,
  };
  const libraries = [createLibrary(), createLibrary({ id: 'lib-busan', ...BUSAN })];
  await renderApp({ adapters: { location }, dataset: { libraries } });
  return location;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const returnToForeground = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });

function searchStation(query) {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

/** The tolerance covers the offset between the full map and its part above the sheet. */
function expectMapNear(coordinate) {
  const { center } = screen.getByTestId('map').props.camera;
  expect(getDistanceMeters(center, coordinate)).toBeLessThan(10_000);
}

it('asks on the first launch and centers on the device', async () => {
  await renderMap('undetermined');

  expect(screen.getByRole('heading', { name: 'Near you' })).toBeOnTheScreen();
  expectMapNear(BUSAN);
});

it('starts on Seoul with the banner, without asking again, once denied', async () => {
  const location = await renderMap('denied');

  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expectMapNear(SEOUL_CENTER);
});

it('asks for the permission from the banner', async () => {
  await renderMap('denied');

  await pressButton('Turn on');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  expectMapNear(BUSAN);
});

it('opens the settings when the permission is blocked, and locates on return', async () => {
  const location = await renderMap('blocked');
  await pressButton('Open settings');
  expect(location.openSettings).toHaveBeenCalled();

  location.getPermission.mockResolvedValue('granted');
  await returnToForeground();

  expectMapNear(BUSAN);
});

it('starts on Seoul for a device outside Korea', async () => {
  await renderMap('granted', { getPosition: async () => TOKYO });

  expect(screen.getByText('You’re outside Korea, so we start in Seoul')).toBeOnTheScreen();
  expectMapNear(SEOUL_CENTER);
});

it('explains a position that cannot be read', async () => {
  await renderMap('granted', { getPosition: jest.fn().mockRejectedValue(new Error('Timed out.')) });

  await pressButton('Retry');

  expect(screen.getByText(/Check that location services are on/)).toBeOnTheScreen();
});

it('does not repeat a failed request on foreground, which would reopen a system dialog', async () => {
  const getPosition = jest.fn().mockRejectedValue(new Error('Location services are off.'));
  await renderMap('granted', { getPosition });

  await returnToForeground();

  expect(getPosition).toHaveBeenCalledTimes(1);
});

it('returns from a searched place to the device', async () => {
  await renderMap('granted');
  searchStation('경복궁역');

  await pressButton('Show my location');

  expect(screen.getByRole('heading', { name: 'Near you' })).toBeOnTheScreen();
  expectMapNear(BUSAN);
});

it('stays on a place that was searched while the position was pending', async () => {
  let resolvePosition;
  const position = new Promise((resolve) => (resolvePosition = resolve));
  await renderMap('granted', { getPosition: () => position });
  await pressButton('Show my location');
  searchStation('경복궁역');

  await act(async () => resolvePosition(BUSAN));

  expect(screen.getByRole('heading', { name: 'Near Gyeongbokgung Station' })).toBeOnTheScreen();
  expectMapNear(SEOUL_CENTER);
});
