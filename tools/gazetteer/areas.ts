import { sortByDistance, type Coordinate } from '../../src/domain/geo';
import { REGIONS } from '../../src/domain/library';
import { groupBy } from '../sources/groupBy';
import { convertHanja } from '../sources/hanja';
import { romanizeAreaName } from '../sources/romanization';
import { MUNICIPALITY_HANJA, REGION_NAMES, SEOUL_JAPANESE_NAME } from './areaNames';
import type { Division } from './divisions';
import type { MapLabel } from './mapLabels';
import { getMeanCoordinate, type Place } from './place';
import type { Sight } from './sights';

export interface AreaSources {
  divisions: Division[];
  labelsByDivision: Map<Division | undefined, MapLabel[]>;
  sightsByDivision: Map<Division | undefined, Sight[]>;
}

export interface Areas {
  /** Regions, cities and districts. */
  places: Place[];
  /** The smallest of them around each division. */
  parentsByDivision: Map<Division | undefined, Place>;
}

const KANJI_SUFFIXES: Record<string, string> = { 시: '市', 군: '郡', 구: '区' };

/** Returns the town center rather than the centroid, which is often on a mountain or at sea. */
function findTownCenter(name: string, members: Division[], sources: AreaSources): Coordinate {
  const seatName = name.replace(/군$/, '읍');
  const label = members
    .flatMap((division) => sources.labelsByDivision.get(division) ?? [])
    .find((each) => ['city', 'town'].includes(each.className) && each.name === seatName);
  // Divisions have similar populations, so the small ones are the dense ones.
  const populationCenter = getMeanCoordinate(members, (each) => 1 / each.areaSquareMeters);
  const { lat, lng } = label ?? sortByDistance(members, populationCenter)[0].item;
  return { lat, lng };
}

/** Returns the most frequent spelling in the addresses of the area's sights. */
function findKatakanaName(
  name: string,
  members: Division[],
  sources: AreaSources,
): string | undefined {
  const spellings = members
    .flatMap((division) => sources.sightsByDivision.get(division) ?? [])
    .flatMap(({ municipalityNames }) => municipalityNames)
    .filter((spelling) => spelling.endsWith(KANJI_SUFFIXES[name.slice(-1)]));
  const groups = [...groupBy(spellings, (spelling) => spelling).values()];
  return groups.sort((first, second) => second.length - first.length).at(0)?.[0];
}

function createMunicipality(
  ko: string,
  members: Division[],
  parent: Place,
  sources: AreaSources,
): Place {
  const hanja = MUNICIPALITY_HANJA.get(ko);
  const katakanaName = findKatakanaName(ko, members, sources);
  return {
    type: ko.endsWith('시') ? 'city' : 'district',
    name: { ko, en: romanizeAreaName(ko), ...(hanja ? convertHanja(hanja) : { ja: katakanaName }) },
    parent,
    aliases: [hanja, katakanaName].filter((alias) => alias !== undefined),
    importance: members.length,
    ...findTownCenter(ko, members, sources),
  };
}

export function createAreas(sources: AreaSources): Areas {
  const places: Place[] = [];
  const parentsByDivision = new Map<Division, Place>();

  function addArea(area: Place, members: Division[], depth: number): void {
    places.push(area);
    const groups = groupBy(members, ({ municipalityNames }) => municipalityNames.at(depth));
    for (const [name, group] of groups) {
      if (name) addArea(createMunicipality(name, group, area, sources), group, depth + 1);
      else group.forEach((division) => parentsByDivision.set(division, area));
    }
  }

  REGIONS.forEach((region, index) => {
    const [officialName, ko, en, hanja] = REGION_NAMES[region];
    const members = sources.divisions.filter(({ regionName }) => regionName === officialName);
    const { ja, zh } = convertHanja(hanja);
    const area: Place = {
      type: 'region',
      name: { ko, en, ja: region === 'seoul' ? SEOUL_JAPANESE_NAME : ja, zh },
      aliases: [officialName, hanja],
      importance: -index,
      ...(officialName.endsWith('도')
        ? getMeanCoordinate(members, (division) => division.areaSquareMeters)
        : findTownCenter(ko, members, sources)),
    };
    addArea(area, members, 0);
  });
  return { places, parentsByDivision };
}
