import { act, fireEvent, screen } from '@testing-library/react-native';

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses a control, then lets the work that it starts finish. */
export async function pressControl(
  role: string,
  name: string | RegExp,
  container: Pick<typeof screen, 'getByRole'> = screen,
) {
  fireEvent.press(container.getByRole(role, { name }));
  // Promises settle and render first; a sheet that this opens then needs frames of its own.
  await advanceTime(0);
  await advanceTime(100);
}

export function flushTimers() {
  return advanceTime(1000);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushTimers();
}
