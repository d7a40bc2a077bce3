import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { createKoreanTime, createLibrary, createWeeklyHours } from '@/testing/factories';
import { renderComponent } from '@/testing/renderApp';

import { LibraryRow } from './LibraryRow';

async function renderRow(time: string, library = createLibrary()) {
  const onRender = jest.fn();
  await renderComponent(
    <Profiler id="row" onRender={onRender}>
      <LibraryRow library={library} distanceMeters={500} onPress={jest.fn()} />
    </Profiler>,
    { time },
  );
  onRender.mockClear();
  return onRender;
}

test('changes to closed at the closing time', async () => {
  await renderRow('2027-01-12 17:59');
  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('Closed · Opens tomorrow 09:00')).toBeOnTheScreen();
});

test('does not re-render on a clock tick that leaves its status unchanged', async () => {
  const weeklyHours = createWeeklyHours({ open: '09:00', close: '22:00' });
  const onRender = await renderRow('2027-01-12 17:59', createLibrary({ weeklyHours }));
  act(() => jest.advanceTimersByTime(60_000));
  expect(onRender).not.toHaveBeenCalled();
});

test('updates when the app resumes on a later day', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderRow('2027-01-12 20:00');
  jest.setSystemTime(createKoreanTime('2027-01-13 10:00'));
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByText('Open until 18:00')).toBeOnTheScreen();
});
