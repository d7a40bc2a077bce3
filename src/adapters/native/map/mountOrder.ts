export type Overlay = {
  /** Changes when the overlay has to be created anew. */
  identity: string;
  zIndex: number;
};

export type MountOrder = {
  entries: (Overlay & { key: number })[];
  nextKey: number;
};

export const EMPTY_MOUNT_ORDER: MountOrder = { entries: [], nextKey: 0 };

/**
 * Orders and keys the map's children so that React only removes them or appends them.
 *
 * On Android, react-native-maps 1.27 records an inserted child with `List.set`, which overwrites
 * the sibling at that index; that sibling then stays on the map for good. Fabric sorts children by
 * `zIndex`, so everything above a new overlay gets a new key and is appended after it.
 *
 * Returns `previous` itself when nothing changed.
 */
export function updateMountOrder(previous: MountOrder, overlays: Overlay[]): MountOrder {
  const isSame = (first: Overlay, second: Overlay): boolean =>
    first.identity === second.identity && first.zIndex === second.zIndex;
  const retained = previous.entries.filter((entry) =>
    overlays.some((overlay) => isSame(entry, overlay)),
  );
  const added = overlays.filter((overlay) => !retained.some((entry) => isSame(entry, overlay)));
  if (added.length === 0 && retained.length === previous.entries.length) {
    return previous;
  }
  const lowestAddedZIndex = Math.min(...added.map(({ zIndex }) => zIndex));
  const untouched = retained.filter(({ zIndex }) => zIndex <= lowestAddedZIndex);
  const appended = [...retained.slice(untouched.length), ...added]
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ identity, zIndex }, index) => ({ identity, zIndex, key: previous.nextKey + index }));
  return { entries: [...untouched, ...appended], nextKey: previous.nextKey + appended.length };
}
