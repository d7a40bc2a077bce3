import * as fc from 'fast-check';

import { EMPTY_MOUNT_ORDER, updateMountOrder } from './mountOrder';

const overlayLists = fc.array(
  fc.uniqueArray(
    fc.record({ identity: fc.constantFrom(...'abcdefgh'), zIndex: fc.integer({ min: 0, max: 3 }) }),
    { selector: ({ identity }) => identity },
  ),
);

function checkEveryUpdate(check) {
  fc.assert(
    fc.property(overlayLists, (lists) => {
      lists.reduce((previous, overlays) => {
        const next = updateMountOrder(previous, overlays);
        check(previous.entries, next.entries, overlays);
        return next;
      }, EMPTY_MOUNT_ORDER);
    }),
    { seed: 1 },
  );
}

const getKeys = (entries) => entries.map(({ key }) => key);

test('new keys come only after all retained keys, which keep their order', () => {
  checkEveryUpdate((previous, next) => {
    const retainedKeys = getKeys(previous).filter((key) => getKeys(next).includes(key));
    expect(getKeys(next).slice(0, retainedKeys.length)).toEqual(retainedKeys);
  });
});

test('entries are in zIndex order, so Fabric does not reorder them', () => {
  checkEveryUpdate((_previous, next) => {
    expect(next).toEqual([...next].sort((first, second) => first.zIndex - second.zIndex));
  });
});

test('every overlay is mounted exactly once', () => {
  const getIdentities = (overlays) => overlays.map(({ identity }) => identity).sort();
  checkEveryUpdate((_previous, next, overlays) => {
    expect(getIdentities(next)).toEqual(getIdentities(overlays));
  });
});

test('adding an overlay remounts none of the same zIndex', () => {
  const [first, second] = ['a', 'b'].map((identity) => ({ identity, zIndex: 1 }));
  const previous = updateMountOrder(EMPTY_MOUNT_ORDER, [first]);

  expect(updateMountOrder(previous, [second, first]).entries[0]).toBe(previous.entries[0]);
});
