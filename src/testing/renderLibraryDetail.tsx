import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Library, Program } from '@/domain/library';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { LibraryDetail } from '@/features/library/LibraryDetail';

import { createLibrary } from './factories';
import { renderComponent } from './renderApp';

type DetailOptions = NonNullable<Parameters<typeof renderComponent>[1]> & {
  library?: Partial<Library>;
  programs?: Program[];
  events?: NearbyEvent[];
  date?: string;
};

export async function renderLibraryDetail({
  library,
  programs = [],
  events = [],
  date,
  ...options
}: DetailOptions = {}) {
  const onClose = jest.fn();
  const result = await renderComponent(
    <LibraryDetail libraryId="lib-test" date={date} onClose={onClose} />,
    {
      dataset: { libraries: [createLibrary(library)], programs },
      api: { 'GET /events': { body: events } },
      ...options,
    },
  );
  await advanceTime(10);
  return { ...result, onClose };
}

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
