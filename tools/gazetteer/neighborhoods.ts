import { getDistanceMeters, type Coordinate } from '../../src/domain/geo';
import { groupBy } from '../sources/groupBy';
import { romanizeAreaName } from '../sources/romanization';
import { QUARTER_NAMES } from './areaNames';
import type { Areas, AreaSources } from './areas';
import type { MapLabel } from './mapLabels';
import { getMeanCoordinate, type Place } from './place';
import type { Sight } from './sights';

interface NamedPoint extends Coordinate {
  name: string;
}

const LABEL_CLASSES = ['town', 'village', 'neighbourhood'];
const LABEL_NAME = /^[가-힣][가-힣0-9]{1,7}$/;
/** 성수1가1동, 역삼2동 or 성수동1가. Street names (종로1가) have no 동 of their own. */
const NUMBERED_NAME = /^([가-힣]*?[^로\d])동?\d[\d가·,]*[동가]$/;

// The 15,000 rural 리 would triple the file, so only Jeju's and those near sights are kept.
const SIGHT_RADIUS_METERS = 1500;
const MIN_SIGHTS_PER_VILLAGE = 5;
const FULLY_LISTED_CITIES = ['제주시', '서귀포시'];

function countNearbySights(point: Coordinate, sights: Sight[]): number {
  return sights.filter((sight) => getDistanceMeters(point, sight) < SIGHT_RADIUS_METERS).length;
}

function isSearchableLabel(label: MapLabel, sights: Sight[], parent?: Place): boolean {
  if (!LABEL_CLASSES.includes(label.className) || !LABEL_NAME.test(label.name)) return false;
  // Cities and districts come from the boundary file, and so do the current 읍 and 면.
  if (/[군구읍면]$/.test(label.name)) return false;
  return (
    !label.name.endsWith('리') ||
    FULLY_LISTED_CITIES.includes(parent?.name.ko ?? '') ||
    countNearbySights(label, sights) >= MIN_SIGHTS_PER_VILLAGE
  );
}

/** Returns the name that people use for a numbered division: 성수동 for 성수1가1동. */
export function getCommonName(name: string): string | undefined {
  const stem = NUMBERED_NAME.exec(name)?.[1];
  return stem && `${stem}동`;
}

function createCommonPoints(points: NamedPoint[]): NamedPoint[] {
  return [...groupBy(points, ({ name }) => getCommonName(name))].flatMap(([name, members]) =>
    name ? [{ name, ...getMeanCoordinate(members) }] : [],
  );
}

function createQuarters(neighborhoods: Place[]): Place[] {
  return neighborhoods.flatMap((place) => {
    const name = QUARTER_NAMES[`${place.parent?.name.ko} ${place.name.ko}`];
    return name ? [{ ...place, name }] : [];
  });
}

/** Returns the administrative divisions, legal 동 and visited 리, each once per city or district. */
export function createNeighborhoods(sources: AreaSources, { parentsByDivision }: Areas): Place[] {
  const groups = groupBy(sources.divisions, (division) => parentsByDivision.get(division));
  const neighborhoods = [...groups].flatMap(([parent, divisions]) => {
    const labels = divisions.flatMap((division) => sources.labelsByDivision.get(division) ?? []);
    const sights = divisions.flatMap((division) => sources.sightsByDivision.get(division) ?? []);
    const divisionNames = new Set(divisions.map(({ name }) => name));
    // A label marks the built-up center, so it comes before the centroid of the same name.
    const points: NamedPoint[] = [
      ...labels.filter(
        (label) => divisionNames.has(label.name) || isSearchableLabel(label, sights, parent),
      ),
      ...divisions,
    ];
    const pointsByName = groupBy([...points, ...createCommonPoints(points)], ({ name }) => name);
    return [...pointsByName.values()].map(([point]): Place => ({
      type: 'neighborhood',
      name: { ko: point.name, en: romanizeAreaName(point.name) },
      parent,
      aliases: [],
      importance: /\d/.test(point.name) ? -1 : countNearbySights(point, sights),
      lat: point.lat,
      lng: point.lng,
    }));
  });
  return [...neighborhoods, ...createQuarters(neighborhoods)];
}
