import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Coordinate } from '../../src/domain/geo';
import { groupBy } from '../sources/groupBy';
import { loadStations } from '../sources/stations';
import { createAreas, type AreaSources } from './areas';
import { type Division, findDivision, loadDivisions } from './divisions';
import { encodeGazetteer } from './encodeGazetteer';
import { loadMapLabels } from './mapLabels';
import { createNeighborhoods } from './neighborhoods';
import { loadSights } from './sights';
import { createStationPlace } from './stationPlaces';

const OUTPUT_PATH = path.join(__dirname, '../../assets/data/gazetteer.json');

async function buildGazetteer(sourceDirectory: string): Promise<void> {
  const divisions = await loadDivisions(sourceDirectory);
  const locate = (coordinate: Coordinate): Division | undefined =>
    findDivision(divisions, coordinate);
  const sources: AreaSources = {
    divisions,
    labelsByDivision: groupBy(loadMapLabels(sourceDirectory), locate),
    sightsByDivision: groupBy(loadSights(sourceDirectory), locate),
  };
  const areas = createAreas(sources);
  const stations = loadStations(sourceDirectory).map((station) =>
    createStationPlace(station, areas.parentsByDivision.get(locate(station))),
  );
  const neighborhoods = createNeighborhoods(sources, areas);

  const json = JSON.stringify(encodeGazetteer([...areas.places, ...stations, ...neighborhoods]));
  // One place per line keeps a rebuild reviewable.
  writeFileSync(OUTPUT_PATH, `${json.replace(/\[\d,"/g, '\n$&')}\n`);
  console.log(
    `Wrote ${areas.places.length} areas, ${stations.length} stations and ` +
      `${neighborhoods.length} neighborhoods to ${OUTPUT_PATH}`,
  );
}

const sourceDirectory = process.argv.at(2);
if (!sourceDirectory || !existsSync(sourceDirectory)) {
  console.error('Usage: npm run build:gazetteer -- <existing source directory>');
  process.exit(2);
}
void buildGazetteer(sourceDirectory);
