import { sortByDistance, type Coordinate } from './geo';
import { findPrefixRange } from './keyTable';
import type { SearchIndex, SearchResult } from './searchIndex';
import { MAX_QUERY_LENGTH, toSearchKey } from './searchKey';

export { buildSearchIndex, type SearchIndex, type SearchResult } from './searchIndex';

export const MAX_RESULT_COUNT = 40;

interface SearchScope {
  /** A result must lie in one area of each list; a list holds the areas that share a name. */
  areas: string[][];
  origin?: Coordinate;
}

const STATION_SUFFIX = /\s*(역|station|stn|駅|站)$/i;
/** The ordinal in official names such as 성수1가제1동, which the gazetteer omits. */
const ORDINAL_PREFIX = /제(?=\d+동$)/;
const LAST_WORD = /\s+\S+$/;
const MAX_AREA_NAME_LENGTH = 24;
/** Region, city and district. */
const MAX_AREA_DEPTH = 3;

/** Returns `tier * entryCount + entryIndex` for every key that starts with `text`, ascending. */
function rankMatches({ tables, entryCount }: SearchIndex, text: string): Int32Array {
  const prefix = toSearchKey(text);
  const ranks: number[] = [];
  for (const { table, exactTier, getPrefixTier } of prefix ? tables : []) {
    const { start, exactEnd, end } = findPrefixRange(table, prefix);
    for (let position = start; position < end; position += 1) {
      const entryIndex = table.getEntryIndex(position);
      const tier = position < exactEnd ? exactTier : getPrefixTier(entryIndex);
      ranks.push(tier * entryCount + entryIndex);
    }
  }
  return new Int32Array(ranks).sort();
}

/** Orders equally good matches (the six 중구, or the libraries of a kind) nearest first. */
function sortTiesByDistance(
  tiersByResult: Map<SearchResult, number>,
  origin: Coordinate,
): SearchResult[] {
  const results = [...tiersByResult.keys()];
  const isTie = (first: SearchResult, second: SearchResult): boolean =>
    first.type === second.type &&
    (first.type === 'library' || first.name.ko === second.name.ko) &&
    tiersByResult.get(first) === tiersByResult.get(second);

  let runStart = 0;
  for (let runEnd = 1; runEnd <= results.length; runEnd += 1) {
    if (runEnd < results.length && isTie(results[runStart], results[runEnd])) continue;
    if (runEnd - runStart > 1) {
      const run = sortByDistance(results.slice(runStart, runEnd), origin).map(({ item }) => item);
      results.splice(runStart, run.length, ...run);
    }
    runStart = runEnd;
  }
  return results;
}

function findByPrefix(index: SearchIndex, text: string, scope: SearchScope): SearchResult[] {
  const tiersByResult = new Map<SearchResult, number>();
  for (const rank of rankMatches(index, text)) {
    const result = index.getResult(rank % index.entryCount);
    const isInScope = scope.areas.every((names) =>
      result.areaNames.some(({ ko }) => names.includes(ko)),
    );
    if (isInScope && !tiersByResult.has(result)) {
      tiersByResult.set(result, Math.floor(rank / index.entryCount));
      if (tiersByResult.size === MAX_RESULT_COUNT) break;
    }
  }
  return scope.origin ? sortTiesByDistance(tiersByResult, scope.origin) : [...tiersByResult.keys()];
}

/** Returns the Korean names of the regions, cities and districts that have exactly `key`. */
function findAreaNames(index: SearchIndex, key: string): string[] {
  return index.tables.flatMap(({ table }) => {
    const { start, exactEnd } = findPrefixRange(table, key);
    return Array.from({ length: exactEnd - start }, (_, offset) =>
      index.getResult(table.getEntryIndex(start + offset)),
    )
      .filter(({ type }) => type === 'region' || type === 'city' || type === 'district')
      .map(({ name }) => name.ko);
  });
}

/**
 * Reads `text` as the start of a name or, failing that, as an area followed by a name inside it:
 * 부산 시청, 전주한옥, 서울 종로구 익선동.
 */
function findInScope(index: SearchIndex, text: string, scope: SearchScope): SearchResult[] {
  const prefixResults = findByPrefix(index, text, scope);
  if (prefixResults.length > 0 || scope.areas.length === MAX_AREA_DEPTH) return prefixResults;

  let previousKey = '';
  for (let length = 2; length < Math.min(text.length, MAX_AREA_NAME_LENGTH); length += 1) {
    const key = toSearchKey(text.slice(0, length));
    const areaNames = key === previousKey ? [] : findAreaNames(index, key);
    previousKey = key;
    if (areaNames.length === 0) continue;
    const innerScope = { ...scope, areas: [...scope.areas, areaNames] };
    const results = findInScope(index, text.slice(length), innerScope);
    if (results.length > 0) return results;
  }
  return [];
}

/** Drops the least significant part of `text`; returns it unchanged when nothing can go. */
function relaxQuery(text: string): string {
  const pattern = [ORDINAL_PREFIX, STATION_SUFFIX, LAST_WORD].find((each) => each.test(text));
  return pattern ? text.replace(pattern, '') : text;
}

/**
 * Returns at most `MAX_RESULT_COUNT` places and libraries that match `query`, best first.
 * `origin` only breaks ties.
 */
export function searchLocations(
  index: SearchIndex,
  query: string,
  origin?: Coordinate,
): SearchResult[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).normalize('NFC').trim();
  const results = findInScope(index, text, { areas: [], origin });
  if (results.length > 0) return results;
  const relaxedText = relaxQuery(text);
  return relaxedText === text ? [] : searchLocations(index, relaxedText, origin);
}
