import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { Deferred } from './Deferred';

function MountRecorder({ name, names }: { name: string; names: string[] }) {
  useLayoutEffect(() => void names.push(name), [name, names]);
  return null;
}

test('mounts each level of nesting after the one around it', () => {
  const names: string[] = [];

  render(
    <>
      <Deferred>
        <Deferred>
          <MountRecorder name="third" names={names} />
        </Deferred>
        <MountRecorder name="second" names={names} />
      </Deferred>
      <MountRecorder name="first" names={names} />
    </>,
  );

  expect(names).toEqual(['first', 'second', 'third']);
});
