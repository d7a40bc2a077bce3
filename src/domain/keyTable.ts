/** Search keys in ascending code unit order, each pointing to an entry. */
export interface KeyTable {
  size: number;
  getKey: (position: number) => string;
  getEntryIndex: (position: number) => number;
}

/** Positions from `start` to `exactEnd` equal the prefix; those up to `end` start with it. */
export interface PrefixRange {
  start: number;
  exactEnd: number;
  end: number;
}

/** Builds a table in which each key of `keysByEntry[i]` points to `firstEntryIndex + i`. */
export function buildKeyTable(keysByEntry: string[][], firstEntryIndex: number): KeyTable {
  const entriesByKey = new Map<string, number[]>();
  keysByEntry.forEach((entryKeys, offset) => {
    for (const key of entryKeys) {
      const entries = entriesByKey.get(key);
      if (entries) entries.push(firstEntryIndex + offset);
      else entriesByKey.set(key, [firstEntryIndex + offset]);
    }
  });

  const keys: string[] = [];
  const entryIndexes: number[] = [];
  for (const key of [...entriesByKey.keys()].sort()) {
    for (const entryIndex of entriesByKey.get(key) ?? []) {
      keys.push(key);
      entryIndexes.push(entryIndex);
    }
  }
  return {
    size: keys.length,
    getKey: (position) => keys[position],
    getEntryIndex: (position) => entryIndexes[position],
  };
}

/** Returns the first position from `start` to `end` whose key is not below `key`. */
function findLowerBound(table: KeyTable, key: string, start: number, end: number): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (table.getKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findPrefixRange(table: KeyTable, prefix: string): PrefixRange {
  const start = findLowerBound(table, prefix, 0, table.size);
  if (start === table.size || !table.getKey(start).startsWith(prefix)) {
    return { start, exactEnd: start, end: start };
  }
  const end = findLowerBound(table, `${prefix}\uffff`, start, table.size);
  return { start, exactEnd: findLowerBound(table, `${prefix}\0`, start, end), end };
}
