import type { Library, Program } from '@/domain/library';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { LibraryDetail } from '@/features/library/LibraryDetail';

import { createLibrary } from './factories';
import { advanceTime } from './interactions';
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
