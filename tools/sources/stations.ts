import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import type { LocalizedText } from '../../src/domain/library';
import { RAIL_LINES } from '../../src/domain/railLines';
import { convertHanja } from './hanja';
import { romanizeName } from './romanization';
import { getPassengerLine } from './stationLines';

export interface Station extends Coordinate {
  /** Without a final 역, "Station", 駅 or 站. */
  name: LocalizedText & { en: string };
  /** Keys of `RAIL_LINES`, in display order. */
  lines: string[];
  /** Korean subtitles and former names, and spellings in other languages. */
  aliases: string[];
}

/** One station on one line. */
export interface Platform extends Coordinate {
  ko: string;
  line: string;
  subtitle?: string;
  en?: string;
  hanja?: string;
}

/** One row of the capital area file, which has passenger lines and translations but no position. */
export interface CapitalAreaName {
  ko: string;
  line: string;
  en?: string;
  ja?: string;
  zh?: string;
}

/** Platforms of one interchange are up to 440 m apart; the two 신촌 stations are 700 m apart. */
const MERGE_DISTANCE_METERS = 600;

const LINE_ORDER = Object.keys(RAIL_LINES);

/** Replacements for wrong rows, by `name:line`; read from the national bus stop file. */
const CORRECTED_COORDINATES: Partial<Record<string, Coordinate>> = {
  '양원:경의중앙선': { lat: 37.6063, lng: 127.1074 },
  '이촌:4호선': { lat: 37.5219, lng: 126.9733 },
};

/** Stations that the national file lacks; positions read from the national bus stop file. */
const MISSING_PLATFORMS: Platform[] = [
  { ko: '동탄', line: 'GTX-A', lat: 37.1997, lng: 127.0962 },
  { ko: '킨텍스', line: 'GTX-A', lat: 37.6651, lng: 126.7478 },
  { ko: '운정중앙', line: 'GTX-A', lat: 37.7162, lng: 126.728 },
];

/** One name for stations that the sources name in several ways. */
const CANONICAL_NAMES: Record<string, string> = {
  이수: '총신대입구(이수)',
  총신대입구: '총신대입구(이수)',
  신길온천: '능길',
  여수EXPO: '여수엑스포',
};

/** Their operators fill the hanja column with Chinese translations, which are not Japanese. */
const LINES_WITH_CHINESE_HANJA = ['광주 1호선', '자기부상철도'];

/** Excludes the notes that only tell two rows apart, such as 신촌(지하). */
const SUBTITLE = /\((?!지하\)|분당\)|경의선\))(.+)\)/;
const PARENTHESES = /\([^)]*\)/g;

/** NFKC also replaces the compatibility ideographs that the sources use for Korean readings. */
function cleanText(text: string | null): string {
  return (text ?? '').normalize('NFKC').replace(PARENTHESES, '').replace(/\s+/g, ' ').trim();
}

function parseKoreanName(text: string): string {
  const name = cleanText(text).replace(/역$/, '').replaceAll('.', '·');
  return CANONICAL_NAMES[name] ?? name;
}

function parseEnglishName(text: string | null): string | undefined {
  return (
    cleanText(text)
      .replace(/[‘’]/g, "'")
      .replace(/ station$/i, '') || undefined
  );
}

/** Returns undefined for a name with a lost character (`?`) or a Hangul placeholder. */
function parseHanOrKanaName(text: string | null): string | undefined {
  const name = cleanText(text).replaceAll(' ', '');
  return /^[^-?가-힣]+$/.test(name) ? name.replace(/(?<=..)[站駅驛]$/, '') : undefined;
}

function readCsv(filePath: string): Record<string, string>[] {
  // The national file mixes both line endings.
  return parse(readFileSync(filePath), {
    columns: true,
    bom: true,
    record_delimiter: ['\r\n', '\n'],
  });
}

function readUrbanPlatforms(directory: string): Platform[] {
  return readCsv(path.join(directory, 'urban_rail_stations_2026-06.csv')).map((row) => {
    const ko = parseKoreanName(row['역사명']);
    const line = getPassengerLine(row['노선명']);
    return {
      ko,
      line,
      subtitle: SUBTITLE.exec(row['역사명'])?.[1],
      en: parseEnglishName(row['영문역사명']),
      hanja: parseHanOrKanaName(row['한자역사명']),
      lat: Number(row['역위도']),
      lng: Number(row['역경도']),
      ...CORRECTED_COORDINATES[`${ko}:${line}`],
    };
  });
}

function readKtxPlatforms(directory: string): Platform[] {
  return readCsv(path.join(directory, 'ktx_stations_2026-10.csv')).map((row) => ({
    ko: parseKoreanName(row.station_name),
    line: 'KTX',
    lat: Number(row.latitude),
    lng: Number(row.longitude),
  }));
}

function readCapitalAreaNames(directory: string): CapitalAreaName[] {
  const text = readFileSync(path.join(directory, 'capital_area_station_names.json'), 'utf8');
  const rows: Record<string, string>[] = JSON.parse(text).DATA;
  return rows.map((row) => ({
    ko: parseKoreanName(row.station_nm),
    line: getPassengerLine(row.line_num),
    en: parseEnglishName(row.station_nm_eng),
    ja: parseHanOrKanaName(row.station_nm_jpn),
    zh: parseHanOrKanaName(row.station_nm_chn),
  }));
}

function groupPlatforms(platforms: Platform[]): Platform[][] {
  const groups: Platform[][] = [];
  for (const platform of platforms) {
    const group = groups.find(
      ([first]) =>
        first.ko === platform.ko && getDistanceMeters(first, platform) < MERGE_DISTANCE_METERS,
    );
    if (group) group.push(platform);
    else groups.push([platform]);
  }
  return groups;
}

function sortByLine<Item extends { line: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => LINE_ORDER.indexOf(a.line) - LINE_ORDER.indexOf(b.line));
}

function listDistinct(values: (string | undefined)[]): string[] {
  return [...new Set(values.filter((value) => value !== undefined))];
}

function createStation(platforms: Platform[], capitalNames: CapitalAreaName[]): Station {
  const [{ ko, lat, lng }] = platforms;
  const hanjaNames = listDistinct(platforms.map(({ hanja }) => hanja));
  const converted = hanjaNames.map(convertHanja);
  const isHanjaChinese = platforms.some(({ line }) => LINES_WITH_CHINESE_HANJA.includes(line));
  const [en, ja, zh] = [
    [...platforms, ...capitalNames].map((row) => row.en),
    [...capitalNames, ...(isHanjaChinese ? [] : converted)].map((row) => row.ja),
    [...capitalNames.map((row) => row.zh && convertHanja(row.zh).zh), converted[0]?.zh],
  ].map(listDistinct);
  // Track names (경원선 at 옥수) do not identify the passenger line; the capital area file does.
  const ktxPlatforms = platforms.filter(({ line }) => line === 'KTX');
  const servingRows = capitalNames.length > 0 ? [...capitalNames, ...ktxPlatforms] : platforms;
  return {
    name: { ko, en: en[0] ?? romanizeName(ko), ja: ja[0], zh: zh[0] },
    lines: listDistinct(sortByLine<{ line: string }>(servingRows).map(({ line }) => line)),
    aliases: listDistinct([
      ...(ko.includes('(') ? ko.split(/[()]/).filter(Boolean) : []),
      ...Object.keys(CANONICAL_NAMES).filter((name) => CANONICAL_NAMES[name] === ko),
      ...platforms.map(({ subtitle }) => subtitle),
      ...[en, ja, zh].flatMap((names) => names.slice(1)),
      ...hanjaNames,
    ]),
    lat,
    lng,
  };
}

/** Merges the platforms of each interchange, and adds the capital area's lines and names. */
export function mergeStations(platforms: Platform[], capitalNames: CapitalAreaName[]): Station[] {
  const capitalLines = new Set(capitalNames.map(({ line }) => line));
  const groups = groupPlatforms(sortByLine(platforms));
  const capitalGroups = groups.filter((group) => group.some(({ line }) => capitalLines.has(line)));
  return groups.map((group) => {
    if (!capitalGroups.includes(group)) return createStation(group, []);
    const [{ ko }] = group;
    const isNameShared = capitalGroups.filter(([first]) => first.ko === ko).length > 1;
    const names = capitalNames.filter(
      (name) => name.ko === ko && (!isNameShared || group.some(({ line }) => line === name.line)),
    );
    return createStation(group, sortByLine(names));
  });
}

/** Loads urban rail and KTX stations from `<sourceDirectory>/stations`, one per interchange. */
export function loadStations(sourceDirectory: string): Station[] {
  const directory = path.join(sourceDirectory, 'stations');
  const stations = mergeStations(
    [...readUrbanPlatforms(directory), ...MISSING_PLATFORMS, ...readKtxPlatforms(directory)],
    readCapitalAreaNames(directory),
  );
  const unknownLine = stations.flatMap(({ lines }) => lines).find((line) => !RAIL_LINES[line]);
  if (unknownLine) throw new Error(`Line "${unknownLine}" is not a key of RAIL_LINES`);
  return stations;
}
